import {writeReminders} from '../Apis/reminderApi';
import type {Reminder} from '../Domain/documents';
import {getReminderKey, type ReminderTime} from '../Domain/reminders';
import type {Unsubscribe} from '../Platform/system';
import {requireReachableSession, runAction} from './actionService';
import type {AppContext} from './appContext';
import {requestNotificationPermission} from './notificationPermissionService';
import {combineSubscriptions, subscribeToSelection} from './subscriptions';

/** Replaces this member's reminders for a counter. Without permission, new ones are stored disabled. */
export async function saveReminders(
  context: AppContext,
  counterId: string,
  times: ReminderTime[],
): Promise<boolean> {
  const {account, system} = context.stores;
  const {isOk} = await runAction(context, async () => {
    const deviceId = await requireReachableSession(context);
    if (
      times.length > 0 &&
      system.getState().notificationPermission === 'undetermined'
    ) {
      await requestNotificationPermission(context);
    }
    const enabled = system.getState().notificationPermission === 'granted';
    const requested = times.map<Reminder>(time => ({
      id: `${counterId}_${deviceId}_${getReminderKey(time)}`,
      counterId,
      deviceId,
      time: null,
      offsetMinutes: null,
      ...time,
      enabled,
    }));
    const stored = account
      .getState()
      .reminders.filter(reminder => reminder.counterId === counterId);
    const added = requested.filter(
      ({id}) => !stored.some(other => other.id === id),
    );
    const deleted = stored.filter(
      ({id}) => !requested.some(other => other.id === id),
    );
    if (added.length + deleted.length > 0) {
      await writeReminders(context.database, added, deleted);
    }
  });
  return isOk;
}

/** Enables the reminders that were stored without permission, once it is granted. */
export function startReminderEnabling({
  stores,
  database,
}: AppContext): Unsubscribe {
  const attemptedIds = new Set<string>();

  function enableReminders() {
    if (stores.system.getState().notificationPermission !== 'granted') {
      attemptedIds.clear();
      return;
    }
    for (const reminder of stores.account.getState().reminders) {
      if (!reminder.enabled && !attemptedIds.has(reminder.id)) {
        attemptedIds.add(reminder.id);
        // The write is refused once the member has left the counter, and the reminder is then obsolete.
        writeReminders(database, [{...reminder, enabled: true}], []).catch(
          () => {},
        );
      }
    }
  }

  enableReminders();
  return combineSubscriptions([
    subscribeToSelection(
      stores.system,
      state => state.notificationPermission,
      enableReminders,
    ),
    subscribeToSelection(
      stores.account,
      state => state.reminders,
      enableReminders,
    ),
  ]);
}
