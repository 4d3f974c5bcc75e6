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
import {selectIsOnline} from '../Stores/systemStore';
import type {AppContext} from './appContext';
import {combineSubscriptions, subscribeToSelection} from './subscriptions';
import {startWidgetKeySync} from './widgetKeyService';

const PUBLISH_DELAY_MS = SECOND_MS;

/** Records are immutable, so a tap rebuilds only its own counter. */
type CounterCache = WeakMap<CounterRecord, WidgetCounter>;

function listWidgetCounters(
  {services, stores, ticker}: AppContext,
  cache: CounterCache,
): WidgetCounter[] {
  const system = stores.system.getState();
  const {entries, memberCounterIds} = stores.counters.list.getState();
  const isCurrent = selectIsOnline(system) && memberCounterIds !== null;
  const phoneNowMs = Math.round(services.clock.getNowMs());
  return entries
    .flatMap(({counter}) => stores.counters.getRecord(counter.id) ?? [])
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
  const counters = isPro ? listWidgetCounters(context, cache) : [];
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

/** Publishes once changes pause, and at once when the app leaves the screen or stops. */
function startSnapshotPublishing(context: AppContext): Unsubscribe {
  const {services, stores} = context;
  let cache: CounterCache = new WeakMap();
  let publishTimer: ReturnType<typeof setTimeout> | null = null;

  function publishSnapshot() {
    if (publishTimer !== null) {
      clearTimeout(publishTimer);
      publishTimer = null;
    }
    const {device} = stores.account.getState();
    if (device) {
      const snapshot = buildSnapshot(context, device.isPro, cache);
      services.widgets
        .publishSnapshot(JSON.stringify(snapshot))
        .catch(error => services.crashReporter.reportError(error));
    }
  }

  function schedulePublish() {
    if (publishTimer !== null) {
      clearTimeout(publishTimer);
    }
    publishTimer = setTimeout(publishSnapshot, PUBLISH_DELAY_MS);
  }

  function rebuildCounters() {
    cache = new WeakMap();
    schedulePublish();
  }

  schedulePublish();
  return combineSubscriptions([
    stores.counters.subscribeToRecords(schedulePublish),
    stores.counters.list.subscribe(schedulePublish),
    subscribeToSelection(
      stores.account,
      state => state.device?.isPro,
      schedulePublish,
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
    () => publishTimer !== null && publishSnapshot(),
  ]);
}

export function startWidgetSync(context: AppContext): Unsubscribe {
  return combineSubscriptions([
    startWidgetKeySync(context),
    startSnapshotPublishing(context),
  ]);
}
