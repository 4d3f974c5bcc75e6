import {faCrown} from '@fortawesome/free-solid-svg-icons/faCrown';
import {useState} from 'react';
import {View} from 'react-native';
import {INVITE_ROLES, type InviteRole} from '../../../lib/Domain/documents';
import {FREE_MEMBER_LIMIT} from '../../../lib/Domain/limits';
import {
  describeRoleAbility,
  ROLE_LABELS,
} from '../../../lib/Helpers/memberHelper';
import {formatNumber} from '../../../lib/Helpers/numberHelper';
import {showProPrompt} from '../../../lib/Services/overlayService';
import type {ScreenProps} from '../../../types/navigation';
import {
  AppText,
  ModalScreen,
  Notice,
  SectionHeader,
  SegmentedControl,
} from '../../Controls';
import {useCounterEntry, useIsPro, useLocale} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {useAutoClose} from '../../Hooks/useAutoClose';
import {MemberList} from '../../Screens/Counter/Members/MemberList';
import {InviteLinkPanel} from './InviteLinkPanel';

const ROLE_OPTIONS = INVITE_ROLES.map(role => ({
  value: role,
  label: ROLE_LABELS[role],
}));

type Props = ScreenProps<'Share'>;

export function ShareModal({navigation, route}: Props) {
  const context = useAppContext();
  const locale = useLocale();
  const isPro = useIsPro();
  const entry = useCounterEntry(route.params.counterId);
  const [role, setRole] = useState<InviteRole>('editor');

  const isOwner = entry?.membership.role === 'owner';
  useAutoClose(!isOwner);
  if (!entry || !isOwner) {
    return null;
  }

  const {counter} = entry;
  const memberCount = formatNumber(counter.memberCount, locale);
  return (
    <ModalScreen
      title="Share"
      rightAction={{label: 'Done', onPress: navigation.goBack}}>
      {!isPro && counter.memberCount >= FREE_MEMBER_LIMIT && (
        <Notice
          tone="warning"
          icon={faCrown}
          message={`This counter is full. The free plan has room for ${FREE_MEMBER_LIMIT} members, so nobody else can join yet.`}
          actions={[
            {
              label: 'Get Pro for more',
              onPress: () => showProPrompt(context, 'members'),
            },
          ]}
        />
      )}
      <SegmentedControl<InviteRole>
        label="Role"
        options={ROLE_OPTIONS}
        value={role}
        onChange={setRole}
      />
      <AppText variant="caption" tone="secondary" isCentered>
        {`${ROLE_LABELS[role]}s can ${describeRoleAbility(counter.type, role)}.`}
      </AppText>
      <InviteLinkPanel key={role} counter={counter} role={role} />
      <View>
        <SectionHeader
          title="Members"
          detail={
            isPro ? memberCount : `${memberCount} of ${FREE_MEMBER_LIMIT}`
          }
        />
        <MemberList counterId={counter.id} isInviteRowHidden />
      </View>
    </ModalScreen>
  );
}
