/** Holds removals and dropped changes until the app is in the foreground to show them. */
import type {Unsubscribe} from '../Platform/system';
import type {AppContext} from './appContext';
import {showDialog, showToast} from './overlayService';
import {combineSubscriptions} from './subscriptions';

const MAX_LISTED_NAMES = 3;

export function queueRemovalNotice(
  {stores}: AppContext,
  counterName: string,
): void {
  stores.pendingNotices.setState(({removedCounterNames}) => ({
    removedCounterNames: [...removedCounterNames, counterName],
  }));
}

export function queueDroppedChangeNotice(
  {stores}: AppContext,
  message: string,
): void {
  stores.pendingNotices.setState(({droppedChangeMessages}) => ({
    droppedChangeMessages: [...droppedChangeMessages, message],
  }));
}

/** One toast names them together, since a toast replaces the previous one. */
function describeRemovals(counterNames: string[]): string {
  const subject = counterNames.length === 1 ? 'Counter' : 'Counters';
  const list = counterNames
    .slice(0, MAX_LISTED_NAMES)
    .map(name => `“${name}”`)
    .join(', ');
  const unlistedCount = counterNames.length - MAX_LISTED_NAMES;
  const suffix = unlistedCount > 0 ? ` and ${unlistedCount} more` : '';
  return `${subject} removed: ${list}${suffix}`;
}

function showPendingNotices(context: AppContext): void {
  const {pendingNotices, system} = context.stores;
  const {removedCounterNames, droppedChangeMessages} =
    pendingNotices.getState();
  const noticeCount = removedCounterNames.length + droppedChangeMessages.length;
  if (noticeCount === 0 || !system.getState().isForeground) {
    return;
  }
  pendingNotices.setState(pendingNotices.getInitialState());
  if (removedCounterNames.length > 0) {
    showToast(context, {
      message: describeRemovals(removedCounterNames),
      tone: 'info',
    });
  }
  for (const message of droppedChangeMessages) {
    showDialog(context, {
      icon: 'warning',
      title: 'Change not saved',
      message,
      confirmLabel: 'OK',
    });
  }
}

export function startPendingNotices(context: AppContext): Unsubscribe {
  const {pendingNotices, system} = context.stores;
  showPendingNotices(context);
  return combineSubscriptions([
    pendingNotices.subscribe(() => showPendingNotices(context)),
    system.subscribe(() => showPendingNotices(context)),
  ]);
}
