import type {Unsubscribe} from '../Platform/system';
import type {StorageProblem} from '../Stores/persistence';
import type {AppContext} from './appContext';
import {showDialog} from './overlayService';
import {subscribeToSelection} from './subscriptions';

const NOTICES: Record<StorageProblem, {title: string; message: string}> = {
  unreadable: {
    title: "Some saved data couldn't be read",
    message:
      'Your counters will load again when you are online. Taps that were not sent yet may be missing.',
  },
  unwritable: {
    title: "Can't save on this phone",
    message:
      'Its storage may be full. Free some space, or taps made offline will be lost when the app closes.',
  },
};

/** Tells the user once when local storage turns out to be corrupt or full. */
export function startStorageProblemNotices(context: AppContext): Unsubscribe {
  return subscribeToSelection(
    context.stores.storageHealth,
    state => state.problem,
    problem =>
      problem &&
      showDialog(context, {
        icon: 'warning',
        ...NOTICES[problem],
        confirmLabel: 'OK',
      }),
  );
}
