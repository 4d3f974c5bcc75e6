import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {formatCount} from '../../../lib/Helpers/numberHelper';
import type {AppContext} from '../../../lib/Services/appContext';
import {showDialog} from '../../../lib/Services/overlayService';
import {deletePersonalData} from '../../../lib/Services/personalDataService';
import {TaskRow} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';
import {useBusyTask} from '../../Hooks/useBusyTask';

function describeDeletion({stores}: AppContext): string {
  const {device} = stores.account.getState();
  const {locale} = stores.system.getState();
  const ownedCount = device?.ownedCounterCount ?? 0;
  const ownedCounters =
    ownedCount === 1 ? 'counter' : formatCount(ownedCount, 'counter', locale);
  return [
    "This can't be undone. It erases your name and all you made, on every phone you use.",
    ownedCount > 0 &&
      `The ${ownedCounters} you own will be removed for all members.`,
    'Your changes to other people’s counters will read “Former member”.',
    device?.isPro && 'You can restore Pro from the store later.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function DeleteDataRow() {
  const context = useAppContext();
  const [isDeleting, runTask] = useBusyTask();

  async function confirmDeletion() {
    const isConfirmed = await showDialog(context, {
      icon: 'delete',
      title: 'Delete all your data?',
      message: describeDeletion(context),
      confirmLabel: 'Delete everything',
      cancelLabel: 'Keep my data',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runTask(() => deletePersonalData(context));
    }
  }

  return (
    <TaskRow
      icon={faTrash}
      label={isDeleting ? 'Deleting…' : 'Delete my data'}
      isDestructive
      isBusy={isDeleting}
      onPress={confirmDeletion}
    />
  );
}
