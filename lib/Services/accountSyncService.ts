import {
  subscribeToDevice,
  subscribeToGroups,
  subscribeToReminders,
} from '../Apis/accountApi';
import type {Device} from '../Domain/documents';
import type {Unsubscribe} from '../Platform/system';
import {requestSignIn} from './actionService';
import type {AppContext} from './appContext';
import {combineSubscriptions} from './subscriptions';

/** Mirrors the device document, groups and reminders into the account store. */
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
    stores.account.setState({device});
    stores.identity.setState({displayName: device.displayName});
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
