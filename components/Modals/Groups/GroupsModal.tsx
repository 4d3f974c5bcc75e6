import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Group} from '../../../lib/Domain/documents';
import {deleteGroup} from '../../../lib/Services/groupService';
import {SCREEN_MARGIN, SECTION_GAP} from '../../../styles';
import type {ScreenProps} from '../../../types/navigation';
import {
  AppText,
  Button,
  CardSegment,
  EmptyState,
  MenuSheet,
  ModalScreen,
  Notice,
  RowList,
} from '../../Controls';
import {
  useCounterEntries,
  useGroups,
  useIsOffline,
} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {GroupNameSheet} from './GroupNameSheet';
import {GroupRow} from './GroupRow';

type Props = ScreenProps<'Groups'>;

export function GroupsModal({navigation}: Props) {
  const context = useAppContext();
  const groups = useGroups();
  const entries = useCounterEntries();
  const isOffline = useIsOffline();
  const [menuGroup, setMenuGroup] = useState<Group | null>(null);
  const [nameSheet, setNameSheet] = useState<{group?: Group} | null>(null);

  function renderGroup({item: group, index}: {item: Group; index: number}) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === groups.length - 1}>
        <GroupRow
          group={group}
          index={index}
          groupCount={groups.length}
          counterCount={
            entries.filter(({membership}) => membership.groupId === group.id)
              .length
          }
          onOpenMenu={() => setMenuGroup(group)}
        />
      </CardSegment>
    );
  }

  return (
    <ModalScreen
      title="Groups"
      isScrollable={groups.length === 0}
      rightAction={{label: 'Done', onPress: navigation.goBack}}
      footer={
        <Button
          label="New group"
          icon={faPlus}
          onPress={() => setNameSheet({})}
        />
      }>
      {isOffline && (
        <Notice
          tone="warning"
          icon={faCloudArrowUp}
          style={groups.length > 0 && styles.notice}
          message="You're offline. Connect to change your groups."
        />
      )}
      {groups.length === 0 ? (
        <EmptyState
          icon={faFolderOpen}
          title="No groups yet"
          message="Sort your counters by project, event or category. Only you see your groups."
          style={styles.empty}
        />
      ) : (
        <RowList
          data={groups}
          keyExtractor={({id}) => id}
          renderItem={renderGroup}
          ListFooterComponent={
            <AppText variant="caption" tone="secondary" style={styles.footnote}>
              Only you see your groups. To move a counter, touch and hold it in
              Counters.
            </AppText>
          }
        />
      )}
      {menuGroup && (
        <MenuSheet
          isVisible
          title={menuGroup.name}
          onClose={() => setMenuGroup(null)}
          items={[
            {
              label: 'Rename',
              icon: faPen,
              onPress: () => setNameSheet({group: menuGroup}),
            },
            {
              label: 'Delete',
              icon: faTrash,
              isDestructive: true,
              onPress: () => deleteGroup(context, menuGroup),
            },
          ]}
        />
      )}
      {nameSheet && (
        <GroupNameSheet
          group={nameSheet.group}
          onClose={() => setNameSheet(null)}
        />
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  empty: {flexGrow: 1},
  notice: {marginHorizontal: SCREEN_MARGIN, marginBottom: SECTION_GAP},
  footnote: {paddingHorizontal: SCREEN_MARGIN + 6, paddingVertical: 8},
});
