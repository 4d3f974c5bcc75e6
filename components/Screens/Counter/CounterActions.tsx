import {faArrowRightFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowRightFromBracket';
import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faCode} from '@fortawesome/free-solid-svg-icons/faCode';
import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faFileCsv} from '@fortawesome/free-solid-svg-icons/faFileCsv';
import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {CounterInfo} from '../../../lib/Domain/counter';
import type {Membership} from '../../../lib/Domain/documents';
import {FREE_HISTORY_DAYS} from '../../../lib/Domain/limits';
import {exportActivity} from '../../../lib/Services/activityExportService';
import {
  deleteCounter,
  leaveCounter,
} from '../../../lib/Services/counterService';
import {moveCounterToGroup} from '../../../lib/Services/groupService';
import {IconButton, MenuSheet} from '../../Controls';
import {useIsPro} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {GroupPickerSheet} from '../../Modals/Groups/GroupPickerSheet';
import {ApiSheet} from './ApiSheet';

interface Props {
  counter: CounterInfo;
  membership: Membership;
}

/** The share and menu buttons of the top bar, with the sheets that they open. */
export function CounterActions({counter, membership}: Props) {
  const context = useAppContext();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const [sheet, setSheet] = useState<'menu' | 'group' | 'api' | null>(null);
  const counterId = counter.id;
  const isOwner = membership.role === 'owner';
  const closeSheet = () => setSheet(null);

  async function removeCounter() {
    const isRemoved = isOwner
      ? await deleteCounter(context, counter)
      : await leaveCounter(context, counter);
    if (isRemoved && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      {isOwner && (
        <IconButton
          icon={faArrowUpFromBracket}
          label="Share"
          variant="onGradient"
          onPress={() => navigation.navigate('Share', {counterId})}
        />
      )}
      <IconButton
        icon={faEllipsis}
        label="More"
        variant="onGradient"
        onPress={() => setSheet('menu')}
      />
      <MenuSheet
        isVisible={sheet === 'menu'}
        title={counter.name}
        onClose={closeSheet}
        items={[
          isOwner && {
            label: 'Edit',
            icon: faPen,
            onPress: () => navigation.navigate('CounterForm', {counterId}),
          },
          {
            label: 'Move to group',
            icon: faFolderOpen,
            onPress: () => setSheet('group'),
          },
          {
            label: 'Export CSV',
            subtitle: isPro
              ? 'All activity'
              : `Activity of the last ${FREE_HISTORY_DAYS} days`,
            icon: faFileCsv,
            onPress: () => exportActivity(context, counter),
          },
          {label: 'API details', icon: faCode, onPress: () => setSheet('api')},
          {
            label: isOwner ? 'Delete counter' : 'Leave counter',
            icon: isOwner ? faTrashCan : faArrowRightFromBracket,
            isDestructive: true,
            onPress: removeCounter,
          },
        ]}
      />
      <GroupPickerSheet
        isVisible={sheet === 'group'}
        groupId={membership.groupId}
        onSelect={groupId => moveCounterToGroup(context, counterId, groupId)}
        onClose={closeSheet}
      />
      <ApiSheet
        counter={counter}
        isVisible={sheet === 'api'}
        onClose={closeSheet}
      />
    </>
  );
}
