import {
  replaceRecoveryCode,
  restoreIdentity,
} from '../../../lib/Services/recoveryService';
import {adminFirestore} from '../../support/admin';
import {createRequestSender} from '../../support/apiClient';
import {applyDeltas, createUpDownCounter} from '../../support/counterBuilders';
import {waitForDialog} from '../../support/headlessCounters';
import {startHeadlessPhone} from '../../support/headlessPhone';
import {createTestDevice, setPro} from '../../support/testDevice';
import {waitUntil} from '../../support/waitUntil';
import {
  readSnapshot,
  startProPhone,
  waitForKey,
  waitForValue,
} from './widgetSteps';

async function fetchStatus(apiKey: string, counterId: string) {
  const sendRequest = createRequestSender(apiKey);
  return (await sendRequest('GET', `/v1/counters/${counterId}`)).status;
}

describe('the phone key', () => {
  test('is created only once the device has Pro', async () => {
    const device = await createTestDevice();
    const counterId = await createUpDownCounter(device);
    const phone = await startHeadlessPhone({device});
    await waitUntil(() => readSnapshot(phone));
    expect(phone.widgets.apiKey).toBeNull();

    await setPro(device.deviceId, true);

    expect(await fetchStatus(await waitForKey(phone), counterId)).toBe(200);
  });

  test('is kept across a restart', async () => {
    const {device, counterId, phone, apiKey} = await startProPhone();

    await phone.restart();
    await applyDeltas(device, counterId, [1]);
    await waitForValue(phone, 6);

    expect(phone.widgets.apiKey).toBe(apiKey);
  });

  test('is requested again after a failed call', async () => {
    const device = await createTestDevice();
    const counterId = await createUpDownCounter(device);
    const phone = await startHeadlessPhone({device});
    const allowRequests = phone.network.dropRequests('createApiKey');
    await setPro(device.deviceId, true);
    await waitUntil(() => readSnapshot(phone)?.isPro === true);

    allowRequests();

    expect(await fetchStatus(await waitForKey(phone), counterId)).toBe(200);
  });

  test('is replaced after the server deletes it', async () => {
    const {counterId, phone, apiKey} = await startProPhone();
    const {widgetKeyId} = phone.context.stores.preferences.getState();

    await adminFirestore.doc(`apiKeys/${widgetKeyId}`).delete();

    const newKey = await waitForKey(phone, apiKey);
    expect(await fetchStatus(newKey, counterId)).toBe(200);
  });

  test('is replaced after "Sign out other phones" revokes it', async () => {
    const {counterId, phone, apiKey} = await startProPhone();

    await replaceRecoveryCode(phone.context);

    await waitUntil(async () =>
      expect(await fetchStatus(phone.widgets.apiKey!, counterId)).toBe(200),
    );
    expect(await fetchStatus(apiKey, counterId)).toBe(401);
  });

  test('belongs to the new identity after a switch', async () => {
    const {phone, apiKey} = await startProPhone();
    const other = await createTestDevice({isPro: true});
    const otherCounterId = await createUpDownCounter(other);

    const restoration = restoreIdentity(phone.context, other.recoveryCode);
    const dialog = await waitForDialog(phone);
    dialog.submitAnswer(true);
    await restoration;

    const newKey = await waitForKey(phone, apiKey);
    expect(await fetchStatus(newKey, otherCounterId)).toBe(200);
  });
});
