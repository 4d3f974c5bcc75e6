import type {CounterSettings} from '../Domain/counter';
import type {ReminderTime} from '../Domain/reminders';
import type {AppContext} from './appContext';
import {createCounter, updateCounter, updateMembership} from './counterService';
import {saveReminders} from './reminderService';

/** Everything that the counter form saves. */
export interface CounterFormValues {
  settings: CounterSettings;
  groupId: string | null;
  reminders: ReminderTime[];
}

/** An earlier try may have created the counter with other values, so these are applied as changes too. */
export async function saveNewCounter(
  context: AppContext,
  counterId: string,
  values: CounterFormValues,
): Promise<boolean> {
  const {settings, groupId} = values;
  if (!(await createCounter(context, counterId, settings, groupId))) {
    return false;
  }
  const record = context.stores.counters.getRecord(counterId);
  const stored = {
    settings: record?.counter ?? settings,
    groupId: record ? record.membership.groupId : groupId,
    reminders: [],
  };
  return saveCounterChanges(context, counterId, stored, values);
}

/** Saves the parts of `values` that differ from `previous`, and stops at the first failure. */
export async function saveCounterChanges(
  context: AppContext,
  counterId: string,
  previous: CounterFormValues,
  {settings, groupId, reminders}: CounterFormValues,
): Promise<boolean> {
  return (
    (await updateCounter(context, counterId, previous.settings, settings)) &&
    (groupId === previous.groupId ||
      (await updateMembership(context, counterId, {groupId}))) &&
    (JSON.stringify(reminders) === JSON.stringify(previous.reminders) ||
      (await saveReminders(context, counterId, reminders)))
  );
}
