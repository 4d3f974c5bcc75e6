import {
  subscribeToDevice,
  subscribeToGroups,
  subscribeToReminders,
} from '../Apis/accountApi';
import type {Device} from '../Domain/documents';
import type {Unsubscribe} from '../Platform/system';
import {requestSignIn} from './actionService';
import type {AppContext} from './appContext';
import {storeDevice} from './localIdentityService';
import {combineSubscriptions} from './subscriptions';

/**
 * Mirrors the device document, groups and reminders into the account store.
 * An erased device or a replaced recovery code makes the session verify itself.
 */
export function startAccountSync(
  context: AppContext,
  deviceId: string,
): Unsubscribe {
  const {database, stores} = context;

  function handleDevice(device: Device | null) {
    if (!device || device.deletedAt !== null) {
      requestSignIn(context);
      return;
    }
    const previousVersion = stores.account.getState().device?.sessionVersion;
    storeDevice(context, device);
    if (device.sessionVersion !== previousVersion) {
      requestSignIn(context);
    }
  }

  return combineSubscriptions([
    subscribeToDevice(database, deviceId, handleDevice),
    subscribeToGroups(database, deviceId, groups =>
      stores.account.setState({groups: groups.sort((a, b) => a.sort - b.sort)}),
    ),
    subscribeToReminders(database, deviceId, reminders =>
      stores.account.setState({reminders}),
    ),
  ]);
}
