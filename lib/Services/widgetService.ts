/** Publishes the snapshot that widgets and shortcuts read. */
import {getDisplayedState, type CounterRecord} from '../Domain/counterRecord';
import {SECOND_MS} from '../Domain/durations';
import {
  WIDGET_FORMAT_VERSION,
  type WidgetCounter,
  type WidgetSnapshot,
} from '../Domain/widgetSnapshot';
import {buildWidgetCounter, getWidgetIcon} from '../Helpers/widgetHelper';
import type {Unsubscribe} from '../Platform/system';
import {selectIsPro} from '../Stores/accountStore';
import {selectIsOnline} from '../Stores/systemStore';
import type {AppContext} from './appContext';
import {combineSubscriptions, subscribeToSelection} from './subscriptions';
import {startWidgetKeySync} from './widgetKeyService';

const PUBLISH_DELAY_MS = SECOND_MS;
/** Each changed counter is a file, so a larger burst, as after a reconnect, goes into one snapshot. */
const MAX_CHANGED_COUNTERS = 20;

/** Records are immutable, so a tap rebuilds only its own counter. */
type CounterCache = WeakMap<CounterRecord, WidgetCounter>;

function listWidgetCounters(
  {services, stores, ticker}: AppContext,
  counterIds: string[],
  cache: CounterCache,
): WidgetCounter[] {
  const system = stores.system.getState();
  const {memberCounterIds} = stores.counters.list.getState();
  const isCurrent = selectIsOnline(system) && memberCounterIds !== null;
  const phoneNowMs = Math.round(services.clock.getNowMs());
  return counterIds
    .flatMap(counterId => stores.counters.getRecord(counterId) ?? [])
    .map(record => {
      const counter =
        cache.get(record) ??
        buildWidgetCounter(
          getDisplayedState(record),
          record.membership.role,
          ticker.getNowMs(),
          system.locale,
        );
      cache.set(record, counter);
      return isCurrent ? {...counter, syncedAt: phoneNowMs} : counter;
    });
}

/** Without Pro the snapshot holds no counters. */
function buildSnapshot(
  context: AppContext,
  isPro: boolean,
  cache: CounterCache,
): WidgetSnapshot {
  const {entries} = context.stores.counters.list.getState();
  const counterIds = isPro ? entries.map(({counter}) => counter.id) : [];
  const counters = listWidgetCounters(context, counterIds, cache);
  const iconNames = [...new Set(counters.map(({icon}) => icon))];
  return {
    formatVersion: WIDGET_FORMAT_VERSION,
    apiOrigin: context.services.config.apiOrigin,
    isPro,
    clockOffsetMs: context.stores.preferences.getState().clockOffsetMs,
    counters,
    icons: Object.fromEntries(
      iconNames.map(iconName => [iconName, getWidgetIcon(iconName)]),
    ),
  };
}

/**
 * Publishes once changes pause: the changed counters after taps, and the whole
 * snapshot after any other change. Leaving the screen or stopping publishes at once.
 */
function startSnapshotPublishing(context: AppContext): Unsubscribe {
  const {services, stores} = context;
  const changedIds = new Set<string>();
  let isSnapshotStale = false;
  let cache: CounterCache = new WeakMap();
  let publishTimer: ReturnType<typeof setTimeout> | undefined;

  function clearSchedule() {
    clearTimeout(publishTimer);
    publishTimer = undefined;
    isSnapshotStale = false;
    changedIds.clear();
  }

  function handleFailure(error: unknown) {
    isSnapshotStale = true;
    services.crashReporter.reportError(error);
  }

  function publishSnapshot() {
    clearSchedule();
    const {device} = stores.account.getState();
    if (device) {
      const snapshot = buildSnapshot(context, device.isPro, cache);
      services.widgets
        .publishSnapshot(JSON.stringify(snapshot))
        .catch(handleFailure);
    }
  }

  function publishCounters() {
    const counterIds = [...changedIds];
    clearSchedule();
    if (selectIsPro(stores.account.getState())) {
      const counters = listWidgetCounters(context, counterIds, cache);
      services.widgets
        .publishCounters(JSON.stringify(counters))
        .catch(handleFailure);
    }
  }

  function publishChanges() {
    if (isSnapshotStale || changedIds.size > MAX_CHANGED_COUNTERS) {
      publishSnapshot();
    } else {
      publishCounters();
    }
  }

  function schedulePublish() {
    clearTimeout(publishTimer);
    publishTimer = setTimeout(publishChanges, PUBLISH_DELAY_MS);
  }

  function scheduleCounter(counterId: string) {
    changedIds.add(counterId);
    schedulePublish();
  }

  function scheduleSnapshot() {
    isSnapshotStale = true;
    schedulePublish();
  }

  function rebuildCounters() {
    cache = new WeakMap();
    scheduleSnapshot();
  }

  scheduleSnapshot();
  return combineSubscriptions([
    stores.counters.subscribeToRecords(scheduleCounter),
    stores.counters.list.subscribe(scheduleSnapshot),
    subscribeToSelection(
      stores.account,
      state => state.device?.isPro,
      scheduleSnapshot,
    ),
    subscribeToSelection(
      stores.preferences,
      state => state.clockOffsetMs,
      rebuildCounters,
    ),
    subscribeToSelection(stores.system, state => state.locale, rebuildCounters),
    subscribeToSelection(
      stores.system,
      state => state.isForeground,
      isForeground => (isForeground ? rebuildCounters() : publishSnapshot()),
    ),
    () => publishTimer !== undefined && publishSnapshot(),
  ]);
}

export function startWidgetSync(context: AppContext): Unsubscribe {
  return combineSubscriptions([
    startWidgetKeySync(context),
    startSnapshotPublishing(context),
  ]);
}
