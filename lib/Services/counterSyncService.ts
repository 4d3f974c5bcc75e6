/** Mirrors this device's memberships, counters and streaks into the counter store. */
import {
  subscribeToCounter,
  subscribeToOwnMemberships,
  subscribeToStreak,
} from '../Apis/counterApi';
import type {Counter} from '../Domain/counter';
import {createRecord, receiveSnapshot} from '../Domain/counterRecord';
import type {Membership} from '../Domain/documents';
import {SECOND_MS} from '../Domain/durations';
import type {Unsubscribe} from '../Platform/system';
import type {AppContext} from './appContext';
import {queueRemovalNotice} from './pendingNoticeService';
import {reportDroppedChanges} from './refusalService';

/** A reconnect serves from the cache for a moment, which must not flash the offline banner. */
const UNREACHABLE_DELAY_MS = 3 * SECOND_MS;

interface CounterSubscription {
  updateMembership(membership: Membership): void;
  unsubscribe: Unsubscribe;
}

function removeCounter(context: AppContext, counterId: string): void {
  const {counters} = context.stores;
  const record = counters.getRecord(counterId);
  if (!record) {
    return;
  }
  counters.setRecord(counterId, null);
  const unsavedCount = record.pendingOps.length + record.failedOps.length;
  if (unsavedCount > 0) {
    reportDroppedChanges(
      context,
      record.counter.name,
      unsavedCount,
      'counter_removed',
    );
  } else {
    queueRemovalNotice(context, record.counter.name);
  }
}

function subscribeToRecord(
  context: AppContext,
  initialMembership: Membership,
  onAccessDenied: () => void,
): CounterSubscription {
  const {database, stores} = context;
  const {counters} = stores;
  const {counterId} = initialMembership;
  let membership = initialMembership;
  let unsubscribeFromStreak: Unsubscribe | undefined;

  function handleCounter(counter: Counter) {
    if (counter.deletedAt !== null) {
      counters.list.setState(({memberCounterIds}) => ({
        memberCounterIds:
          memberCounterIds?.filter(id => id !== counterId) ?? null,
      }));
      removeCounter(context, counterId);
      return;
    }
    if (counters.getRecord(counterId)) {
      counters.updateRecord(
        counterId,
        record => receiveSnapshot(record, counter),
        'server',
      );
    } else {
      counters.setRecord(counterId, createRecord(counter, membership));
    }
    if (counter.type === 'days_since') {
      unsubscribeFromStreak ??= subscribeToStreak(database, counterId, streak =>
        counters.updateRecord(counterId, record => ({...record, streak})),
      );
    }
  }

  const unsubscribeFromCounter = subscribeToCounter(
    database,
    counterId,
    handleCounter,
    onAccessDenied,
  );
  return {
    updateMembership(nextMembership) {
      membership = nextMembership;
      const stored = counters.getRecord(counterId)?.membership;
      if (JSON.stringify(stored) !== JSON.stringify(membership)) {
        counters.updateRecord(counterId, record => ({...record, membership}));
      }
    },
    unsubscribe() {
      unsubscribeFromCounter();
      unsubscribeFromStreak?.();
    },
  };
}

export function startCounterSync(
  context: AppContext,
  deviceId: string,
): Unsubscribe {
  const {counters, system} = context.stores;
  const subscriptions = new Map<string, CounterSubscription>();
  let unreachableTimer: ReturnType<typeof setTimeout> | undefined;

  function handleMemberships(memberships: Membership[]) {
    const memberCounterIds = new Set(
      memberships.map(({counterId}) => counterId),
    );
    counters.list.setState({memberCounterIds: [...memberCounterIds]});
    for (const counterId of [
      ...subscriptions.keys(),
      ...counters.getCounterIds(),
    ]) {
      if (!memberCounterIds.has(counterId)) {
        subscriptions.get(counterId)?.unsubscribe();
        subscriptions.delete(counterId);
        removeCounter(context, counterId);
      }
    }
    for (const membership of memberships) {
      const subscription =
        subscriptions.get(membership.counterId) ??
        subscribeToRecord(context, membership, recheckMemberships);
      subscriptions.set(membership.counterId, subscription);
      subscription.updateMembership(membership);
    }
  }

  function handleCacheState(isFromCache: boolean) {
    clearTimeout(unreachableTimer);
    if (isFromCache) {
      unreachableTimer = setTimeout(
        () => system.setState({isServerReachable: false}),
        UNREACHABLE_DELAY_MS,
      );
    } else {
      system.setState({isServerReachable: true});
    }
  }

  function subscribeToMemberships(): Unsubscribe {
    return subscribeToOwnMemberships(
      context.database,
      deviceId,
      handleMemberships,
      handleCacheState,
    );
  }

  // A denied counter listener suggests a removal, which only a server-confirmed list can prove.
  function recheckMemberships() {
    unsubscribe();
    unsubscribe = subscribeToMemberships();
  }

  let unsubscribe = subscribeToMemberships();
  return () => {
    unsubscribe();
    subscriptions.forEach(subscription => subscription.unsubscribe());
    handleCacheState(false);
  };
}
