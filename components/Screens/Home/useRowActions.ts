import {faArrowRightFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowRightFromBracket';
import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useNavigation} from '@react-navigation/native';
import {
  deleteCounter,
  leaveCounter,
} from '../../../lib/Services/counterService';
import type {CounterEntry} from '../../../lib/Stores/counterStore';
import type {MenuItem} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';

/** Returns a function that lists a row's actions, for its swipe buttons, its menu and screen readers. */
export function useRowActions() {
  const context = useAppContext();
  const navigation = useNavigation();

  return function listRowActions(
    {counter, membership}: CounterEntry,
    onMove: () => void,
  ): MenuItem[] {
    const params = {counterId: counter.id};
    const move = {label: 'Move', icon: faFolderOpen, onPress: onMove};
    if (membership.role !== 'owner') {
      return [
        move,
        {
          label: 'Leave',
          icon: faArrowRightFromBracket,
          isDestructive: true,
          onPress: () => leaveCounter(context, counter),
        },
      ];
    }
    return [
      move,
      {
        label: 'Share',
        icon: faArrowUpFromBracket,
        onPress: () => navigation.navigate('Share', params),
      },
      {
        label: 'Edit',
        icon: faPen,
        onPress: () => navigation.navigate('CounterForm', params),
      },
      {
        label: 'Delete',
        icon: faTrash,
        isDestructive: true,
        onPress: () => deleteCounter(context, counter),
      },
    ];
  };
}
