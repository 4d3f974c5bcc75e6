/** Observes and interrupts a phone's session. */
import type {CallableName} from '../../lib/Domain/callables';
import type {Device} from '../../lib/Domain/documents';
import {createUuid} from '../../lib/Domain/random';
import type {SessionStatus} from '../../lib/Stores/sessionStore';
import {readDocument, readDocuments} from './admin';
import type {HeadlessPhone} from './headlessPhone';
import {waitUntil} from './waitUntil';

/** Lets a test count the devices that it registered in the shared database. */
export function createUniqueName(): string {
  return `Sam ${createUuid().slice(0, 18)}`;
}

export function readDevicesNamed(displayName: string): Promise<Device[]> {
  return readDocuments<Device>('devices', {displayName});
}

/** A phone stores its push token after signing in; revoking the session meanwhile logs a refused write. */
export async function waitForPushToken(deviceId: string): Promise<void> {
  await waitUntil(async () => {
    const device = await readDocument<Device>(`devices/${deviceId}`);
    return device?.pushToken ?? null;
  });
}

export async function waitForStatus(
  phone: HeadlessPhone,
  status: SessionStatus,
): Promise<void> {
  await waitUntil(() =>
    expect(phone.context.stores.session.getState().status).toBe(status),
  );
}

/** Resolves once the app has been killed during its next call of `name`. */
export function killAppDuringCall(
  phone: HeadlessPhone,
  name: CallableName,
  moment: 'before_request' | 'before_response',
): Promise<void> {
  return new Promise(resolve => {
    const removeFault = phone.network.interceptCalls(
      name,
      async sendRequest => {
        removeFault();
        if (moment === 'before_response') {
          await sendRequest();
        }
        phone.stopApp();
        resolve();
      },
    );
  });
}
