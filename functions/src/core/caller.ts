import type {ActivitySource} from '../../../lib/Domain/documents';
import {getCollections} from './collections';
import type {Dependencies} from './dependencies';
import {RequestError} from './errors';
import type {OptimisticTransaction} from './optimisticTransaction';
import type {StoredDevice} from './storedDocuments';

export interface Caller {
  deviceId: string;
  /** The ID token's claim, or the device's own version for an API key. */
  sessionVersion: number;
  source: ActivitySource;
}

/** The caller is authenticated, but its device may be erased or signed out. */
export interface CallerContext extends Dependencies {
  caller: Caller;
}

/** The caller's device was live when the request started. */
export interface DeviceContext extends CallerContext {
  device: StoredDevice;
}

/** ID tokens outlive erasure and revocation by up to an hour, so the device document decides. */
export function requireLiveDevice(
  device: StoredDevice | undefined,
  caller: Caller,
): StoredDevice {
  if (
    device?.deletedAt !== null ||
    device.sessionVersion !== caller.sessionVersion
  ) {
    throw new RequestError(
      'session_revoked',
      'device is unregistered, erased or has another sessionVersion',
    );
  }
  return device;
}

export async function readLiveDevice(
  transaction: OptimisticTransaction,
  caller: Caller,
): Promise<StoredDevice> {
  const {devices} = getCollections(transaction.firestore);
  const device = await transaction.get(devices.doc(caller.deviceId));
  return requireLiveDevice(device, caller);
}
