/** Changes to a counter's settings and filing, which need a connection. */
import {getFailureReason} from '../Apis/apiError';
import type {CounterSettings} from '../Domain/counter';
import {SECOND_MS} from '../Domain/durations';
import {callServer, runAction, runServerAction} from './actionService';
import type {AppContext} from './appContext';
import {showDialog} from './overlayService';
import {waitForState} from './subscriptions';

const RECORD_TIMEOUT_MS = 10 * SECOND_MS;
const REMOVAL_TIMEOUT_MS = 5 * SECOND_MS;

/** Waits until a counter that was just created or joined has reached this phone. */
export async function waitForCounter(
  {stores}: AppContext,
  counterId: string,
): Promise<void> {
  await waitForState(
    stores.counters.getViewStore(counterId),
    view => view !== null,
    RECORD_TIMEOUT_MS,
  );
}

/** Reuse `counterId` when retrying, so that a lost response creates no duplicate. */
export async function createCounter(
  context: AppContext,
  counterId: string,
  settings: CounterSettings,
  groupId: string | null,
): Promise<boolean> {
  const {isOk} = await runServerAction(context, 'createCounter', {
    counterId,
    groupId,
    ...settings,
  });
  if (isOk) {
    await waitForCounter(context, counterId);
  }
  return isOk;
}

/** Sends only the fields that differ from `previous`, so that concurrent changes to others survive. */
export async function updateCounter(
  context: AppContext,
  counterId: string,
  previous: CounterSettings,
  settings: CounterSettings,
): Promise<boolean> {
  const changes = Object.entries(settings).filter(
    ([field, value]) =>
      JSON.stringify(value) !==
      JSON.stringify(previous[field as keyof CounterSettings]),
  );
  if (changes.length === 0) {
    return true;
  }
  const request = {counterId, ...Object.fromEntries(changes)};
  return (await runServerAction(context, 'updateCounter', request)).isOk;
}

export async function updateMembership(
  context: AppContext,
  counterId: string,
  changes: {groupId?: string | null; isMuted?: boolean},
): Promise<boolean> {
  return (
    await runServerAction(context, 'updateMembership', {counterId, ...changes})
  ).isOk;
}

/** A removal whose response is lost still succeeds once the listeners confirm it. */
async function runRemoval(
  context: AppContext,
  name: 'deleteCounter' | 'leaveCounter',
  counterId: string,
): Promise<boolean> {
  const viewStore = context.stores.counters.getViewStore(counterId);
  const {isOk} = await runAction(context, async () => {
    try {
      await callServer(context, name, {counterId});
    } catch (error) {
      const isConfirmed =
        getFailureReason(error) === 'unreachable' &&
        (await waitForState(
          viewStore,
          view => view === null,
          REMOVAL_TIMEOUT_MS,
        ));
      if (!isConfirmed) {
        throw error;
      }
    }
  });
  return isOk;
}

/** Asks for confirmation, and resolves to whether the counter was deleted. */
export async function deleteCounter(
  context: AppContext,
  counter: {id: string; name: string},
): Promise<boolean> {
  const isConfirmed = await showDialog(context, {
    icon: 'delete',
    title: `Delete “${counter.name}”?`,
    message:
      "It disappears for every member, with its history. This can't be undone.",
    confirmLabel: 'Delete for everyone',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  return isConfirmed && runRemoval(context, 'deleteCounter', counter.id);
}

/** Asks for confirmation, and resolves to whether the member left. */
export async function leaveCounter(
  context: AppContext,
  counter: {id: string; name: string},
): Promise<boolean> {
  const isConfirmed = await showDialog(context, {
    icon: 'question',
    title: `Leave “${counter.name}”?`,
    message: "You'll need an invite to join again.",
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
    isDestructive: true,
  });
  return isConfirmed && runRemoval(context, 'leaveCounter', counter.id);
}
