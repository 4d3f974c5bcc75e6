/** Tells the user what this phone gives up by switching to another identity. */
import {formatCount} from '../Helpers/numberHelper';
import type {AppContext} from './appContext';
import {countUnsentOperations} from './localIdentityService';
import {showDialog} from './overlayService';

/** Returns null when the phone has nothing to lose. */
export function describeSwitchLoss(
  context: AppContext,
  unsentCount: number,
): string | null {
  const {account, counters, system} = context.stores;
  const {locale} = system.getState();
  const {device, groups} = account.getState();
  // Owned counters exist on the server even before the first sync has cached them.
  const counterCount = Math.max(
    counters.getCounterIds().length,
    device?.ownedCounterCount ?? 0,
  );
  const lostItems = [
    counterCount > 0 && formatCount(counterCount, 'counter', locale),
    groups.length > 0 && formatCount(groups.length, 'group', locale),
    device?.isPro && 'Pro',
  ].filter(Boolean);
  if (lostItems.length === 0) {
    return null;
  }
  const lastItem = lostItems.pop();
  const list =
    lostItems.length > 0 ? `${lostItems.join(', ')} and ${lastItem}` : lastItem;
  const unsentWarning = ` ${formatCount(unsentCount, 'unsent change', locale)} will be lost.`;
  return (
    `This phone has ${list}, which won't carry over. To switch back later, you need this phone's current code.` +
    (unsentCount > 0 ? unsentWarning : '')
  );
}

export async function confirmSwitch(context: AppContext): Promise<boolean> {
  const message = describeSwitchLoss(
    context,
    await countUnsentOperations(context),
  );
  return (
    message === null ||
    showDialog(context, {
      icon: 'warning',
      title: 'Replace what is on this phone?',
      message,
      confirmLabel: 'Replace',
      cancelLabel: 'Keep what is here',
      isDestructive: true,
    })
  );
}
