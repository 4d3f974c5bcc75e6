import {faAnglesDown} from '@fortawesome/free-solid-svg-icons/faAnglesDown';
import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faUserPlus} from '@fortawesome/free-solid-svg-icons/faUserPlus';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  formatMemberName,
  getNameTags,
  ROLE_LABELS,
} from '../../../../lib/Helpers/memberHelper';
import {useTheme} from '../../../../styles';
import {
  Avatar,
  Card,
  EmptyState,
  Icon,
  ListRow,
  LoadingState,
  Pill,
} from '../../../Controls';
import {useCounterEntry, useIsOffline} from '../../../Hooks/storeHooks';
import {useMembers} from '../../../Hooks/useMembers';
import {MemberMenu} from './MemberMenu';

const PAGE_SIZE = 50;

interface Props {
  counterId: string;
  /** Set on the Share screen, to which that row leads. */
  isInviteRowHidden?: boolean;
}

export function MemberList({counterId, isInviteRowHidden}: Props) {
  const navigation = useNavigation();
  const {colours} = useTheme();
  const entry = useCounterEntry(counterId);
  const members = useMembers(counterId);
  const isOffline = useIsOffline();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [menuDeviceId, setMenuDeviceId] = useState<string | null>(null);

  if (!entry || !members) {
    return (
      <Card isPadded>
        {isOffline ? (
          <EmptyState
            isCompact
            icon={faUsers}
            title="You're offline"
            message="Members will show when you're back online."
          />
        ) : (
          <LoadingState label="Loading members…" />
        )}
      </Card>
    );
  }

  const {deviceId: ownDeviceId, role: ownRole} = entry.membership;
  const nameTags = getNameTags(members);
  const menuMember = members.find(({deviceId}) => deviceId === menuDeviceId);

  return (
    <>
      <Card>
        {members.slice(0, visibleCount).map(member => {
          const {deviceId, displayName, role} = member;
          const name = formatMemberName(member, ownDeviceId, nameTags);
          const hasMenu = deviceId !== ownDeviceId || ownRole !== 'owner';
          return (
            <ListRow
              key={deviceId}
              leading={<Avatar id={deviceId} name={displayName} />}
              label={name}
              aria-label={`${name}, ${ROLE_LABELS[role]}`}
              onPress={hasMenu ? () => setMenuDeviceId(deviceId) : undefined}
              accessory={<Pill label={ROLE_LABELS[role]} />}
              trailing={
                <View style={styles.menuIcon}>
                  {hasMenu && (
                    <Icon
                      icon={faEllipsis}
                      size={16}
                      color={colours.textSecondary}
                    />
                  )}
                </View>
              }
            />
          );
        })}
        {members.length > visibleCount && (
          <ListRow
            icon={faAnglesDown}
            label="Show more members"
            hasChevron={false}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        {ownRole === 'owner' && !isInviteRowHidden && (
          <ListRow
            icon={faUserPlus}
            label="Invite people"
            onPress={() => navigation.navigate('Share', {counterId})}
          />
        )}
      </Card>
      {menuMember && (
        <MemberMenu
          entry={entry}
          member={menuMember}
          name={formatMemberName(menuMember, ownDeviceId, nameTags)}
          onClose={() => setMenuDeviceId(null)}
          onLeft={() => navigation.goBack()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menuIcon: {width: 16},
});
