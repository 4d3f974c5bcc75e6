import {useStore} from 'zustand';
import {listReminderTimes} from '../../../lib/Domain/reminders';
import {updateMembership} from '../../../lib/Services/counterService';
import {saveReminders} from '../../../lib/Services/reminderService';
import {useCounterEntry} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {ReminderRow} from './ReminderRow';

interface Props {
  counterId: string;
}

/** The reminder row of an existing counter, which saves each change at once. */
export function CounterReminderRow({counterId}: Props) {
  const context = useAppContext();
  const entry = useCounterEntry(counterId);
  const reminders = useStore(context.stores.account, state => state.reminders);
  if (!entry) {
    return null;
  }
  return (
    <ReminderRow
      counterType={entry.counter.type}
      reminders={listReminderTimes(reminders, counterId)}
      onChange={times => saveReminders(context, counterId, times)}
      muting={{
        isMuted: entry.membership.isMuted,
        onChange: isMuted => updateMembership(context, counterId, {isMuted}),
      }}
    />
  );
}
