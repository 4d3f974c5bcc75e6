/** Keeps the system's notification triggers equal to the plan. */
import {
  listRecentNotifications,
  planNotifications,
  type PlanInput,
  type PlannedNotification,
} from '../Domain/notificationPlan';
import {composeNotification} from '../Helpers/notificationHelper';
import type {LocalNotification} from '../Platform/pushService';
import type {Unsubscribe} from '../Platform/system';
import type {AppContext} from './appContext';
import {
  forgetTriggers,
  isDelivered,
  markDelivered,
  selectNotificationSettings,
  showOnce,
} from './notificationDelivery';
import {refreshNotificationPermission} from './notificationPermissionService';
import {requestCounterScreen} from './overlayService';
import {combineSubscriptions, subscribeToSelection} from './subscriptions';

/** Collects a burst of changes into one update, and keeps it out of the first render. */
const UPDATE_DELAY_MS = 250;

function getPlanInput({stores}: AppContext): PlanInput {
  const {locale, notificationPermission} = stores.system.getState();
  const account = stores.account.getState();
  const entries =
    notificationPermission === 'granted'
      ? stores.counters.list.getState().entries
      : [];
  return {
    counters: entries
      .filter(({membership}) => !membership.isMuted)
      .map(({counter}) => counter),
    reminders: account.reminders,
    settings: selectNotificationSettings(account),
    timeZone: locale.timeZone,
  };
}

function composePlanned(
  {stores}: AppContext,
  planned: PlannedNotification,
): LocalNotification {
  const {hidesNames} = selectNotificationSettings(stores.account.getState());
  return composeNotification(
    planned,
    stores.system.getState().locale,
    hidesNames,
  );
}

/** A trigger that is due and that the system no longer holds has fired. */
function recordFiredTriggers(context: AppContext, pendingIds: string[]): void {
  const phoneNowMs = context.services.clock.getNowMs();
  const firedIds = Object.entries(
    context.stores.notifications.getState().triggers,
  )
    .filter(([id, {at}]) => at <= phoneNowMs && !pendingIds.includes(id))
    .map(([id]) => id);
  markDelivered(context, firedIds);
}

async function scheduleTrigger(
  context: AppContext,
  planned: PlannedNotification,
  isPending: boolean,
): Promise<void> {
  const {notifications, preferences, system} = context.stores;
  const notification = composePlanned(context, planned);
  const at = planned.at - preferences.getState().clockOffsetMs;
  const signature = JSON.stringify([
    at,
    notification.title,
    notification.body,
    system.getState().canScheduleExactly,
  ]);
  if (
    isPending &&
    notifications.getState().triggers[planned.id]?.signature === signature
  ) {
    return;
  }
  // The system refuses a trigger whose time passed while earlier ones were being scheduled.
  if (at <= context.services.clock.getNowMs()) {
    await showOnce(context, notification);
    return;
  }
  await context.services.push.scheduleTrigger({...notification, at});
  notifications.setState(({triggers}) => ({
    triggers: {...triggers, [planned.id]: {at, signature}},
  }));
}

async function updateTriggers(context: AppContext): Promise<void> {
  const {push} = context.services;
  await refreshNotificationPermission(context);
  const pendingIds = await push.getScheduledIds();
  recordFiredTriggers(context, pendingIds);

  const input = getPlanInput(context);
  const nowMs = context.ticker.getNowMs();
  // A pending trigger is overdue after a flight east, a clock change or an inexact alarm.
  for (const overdue of listRecentNotifications(input, nowMs)) {
    if (pendingIds.includes(overdue.id)) {
      await showOnce(context, composePlanned(context, overdue));
    }
  }

  const plan = planNotifications(input, nowMs).filter(
    ({id}) => !isDelivered(context, id),
  );
  const isObsolete = (id: string) => !plan.some(planned => planned.id === id);
  const obsoleteIds = pendingIds.filter(isObsolete);
  if (obsoleteIds.length > 0) {
    await push.cancelScheduled(obsoleteIds);
  }
  forgetTriggers(
    context,
    Object.keys(context.stores.notifications.getState().triggers).filter(
      isObsolete,
    ),
  );
  for (const planned of plan) {
    await scheduleTrigger(context, planned, pendingIds.includes(planned.id));
  }
}

export function scheduleNotifications(context: AppContext): Promise<void> {
  return context.enqueueNotificationTask(() => updateTriggers(context));
}

/** Updates the triggers whenever anything that they depend on changes, and opens tapped notifications. */
export function startNotificationScheduler(context: AppContext): Unsubscribe {
  const {account, counters, preferences, system} = context.stores;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function requestUpdate() {
    clearTimeout(timer);
    timer = setTimeout(() => scheduleNotifications(context), UPDATE_DELAY_MS);
  }

  context.enqueueNotificationTask(() => refreshNotificationPermission(context));
  requestUpdate();
  return combineSubscriptions([
    account.subscribe(requestUpdate),
    subscribeToSelection(counters.list, state => state.entries, requestUpdate),
    subscribeToSelection(
      preferences,
      state => state.clockOffsetMs,
      requestUpdate,
    ),
    subscribeToSelection(
      system,
      state => state.notificationPermission,
      requestUpdate,
    ),
    // Timers stop in the background, so leaving the app updates at once.
    context.services.lifecycle.subscribe(() => scheduleNotifications(context)),
    context.services.push.onOpen(counterId =>
      requestCounterScreen(context, counterId),
    ),
    () => clearTimeout(timer),
  ]);
}
