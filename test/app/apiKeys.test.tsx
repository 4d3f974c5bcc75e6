import {API_KEY_PLACEHOLDER} from '../../lib/Helpers/curlHelper';
import {createApiClient, createRequestSender} from '../support/apiClient';
import {addMember, createUpDownCounter} from '../support/counterBuilders';
import {pressControl, typeText} from '../support/counterScreen';
import {renderApp, type RenderedPhone} from '../support/renderApp';
import {runCurlCommand} from '../support/shellCommand';
import {createTestDevice, setPro, type TestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';
import {getStoredText} from './identity/identitySteps';

let device: TestDevice;
let phone: RenderedPhone;

beforeEach(async () => {
  device = await createTestDevice({isPro: true});
});

async function openApiKeys(planText = /^Unlocked/) {
  phone = await renderApp({device});
  await pressControl(phone, 'Settings', 'tab');
  await phone.screen.findByText(planText);
  await pressControl(phone, 'API keys');
}

async function submitLabel(label: string) {
  await pressControl(phone, 'New key');
  await typeText(phone, 'Label', label);
  await pressControl(phone, 'Create key');
}

async function createAndCopyKey(): Promise<string> {
  await submitLabel('Door sensor');
  await pressControl(phone, 'Copy key');
  await pressControl(phone, 'Done');
  return phone.clipboard.text;
}

async function openApiSheet() {
  phone = await renderApp({device});
  await pressControl(phone, /^Push-ups/);
  await pressControl(phone, 'More');
  await pressControl(phone, 'API details');
}

test('acceptance check 11: a POSTed delta updates the app, with source "api"', async () => {
  const counterId = await createUpDownCounter(device, {startValue: 41});
  await openApiKeys();
  const apiKey = await createAndCopyKey();
  await pressControl(phone, 'Back');
  await pressControl(phone, 'Counters', 'tab');
  await pressControl(phone, /^Push-ups, 41/);

  await createRequestSender(apiKey)(
    'POST',
    `/v1/counters/${counterId}/changes`,
    {body: {delta: 1}},
  );

  expect(await phone.screen.findByText('42')).toBeOnTheScreen();
  expect(await phone.screen.findByText(/· API$/)).toBeOnTheScreen();
});

describe('the API keys screen', () => {
  test('lists a new key by label and prefix, and no longer shows it whole', async () => {
    await openApiKeys();

    const apiKey = await createAndCopyKey();

    await phone.screen.findByText('Door sensor');
    expect(
      phone.screen.getByText(new RegExp(`^${apiKey.slice(0, 8)}…`)),
    ).toBeOnTheScreen();
    await waitUntil(() => phone.screen.queryByText(apiKey) === null);
  });

  test("keeps a new key out of the phone's storage", async () => {
    await openApiKeys();

    const apiKey = await createAndCopyKey();

    await phone.screen.findByText('Door sensor');
    expect(getStoredText(phone)).not.toContain(apiKey);
  });

  test('asks before closing a key that was not copied', async () => {
    await openApiKeys();
    await submitLabel('Door sensor');

    await pressControl(phone, 'Done');

    expect(
      await phone.screen.findByText('Close without copying?'),
    ).toBeOnTheScreen();
  });

  test('offers a command that works with the new key', async () => {
    await openApiKeys();
    await submitLabel('Door sensor');

    await pressControl(phone, 'Copy command');

    expect(await runCurlCommand(phone.clipboard.text)).toEqual({
      counters: [],
      nextCursor: null,
    });
  });

  test('refuses a blank label beside the field', async () => {
    await openApiKeys();

    await submitLabel('  ');

    expect(await phone.screen.findByText('Enter a name')).toBeOnTheScreen();
  });

  test('keeps the label when the phone is offline', async () => {
    await openApiKeys();
    phone.goOffline();

    await submitLabel('Door sensor');

    await phone.screen.findByText("You're offline. Connect and try again.");
    expect(phone.screen.getByDisplayValue('Door sensor')).toBeOnTheScreen();
  });

  test('revokes a key after confirmation', async () => {
    const {sendRequest} = await createApiClient(device);
    await openApiKeys();

    await pressControl(phone, 'Revoke Script');
    await pressControl(phone, 'Revoke key');

    await phone.screen.findByText('No API keys yet');
    expect((await sendRequest('GET', '/v1/counters')).status).toBe(401);
  });

  test('hides phone keys', async () => {
    await createApiClient(device, 'phone');

    await openApiKeys();

    expect(await phone.screen.findByText('No API keys yet')).toBeOnTheScreen();
  });

  test('says that keys are paused after Pro has ended', async () => {
    await createApiClient(device);
    await openApiKeys();

    await setPro(device.deviceId, false);

    expect(
      await phone.screen.findByText(/These keys are paused/),
    ).toBeOnTheScreen();
  });

  test('opens the Pro prompt on the free plan, then continues with the label', async () => {
    device = await createTestDevice();
    await openApiKeys(/free counters used/);
    await pressControl(phone, 'New key');
    await phone.screen.findByText('API keys come with Pro.');

    await pressControl(phone, /^Unlock for/);

    expect(await phone.screen.findByLabelText('Label')).toBeOnTheScreen();
  });
});

describe("a counter's API details", () => {
  test('copies the counter ID', async () => {
    const counterId = await createUpDownCounter(device);
    await openApiSheet();

    await pressControl(phone, 'Copy counter ID');

    expect(phone.clipboard.text).toBe(counterId);
  });

  async function runCopiedCommand() {
    await pressControl(phone, 'Copy command');
    const {apiKey} = await createApiClient(device);
    return runCurlCommand(
      phone.clipboard.text.replace(API_KEY_PLACEHOLDER, apiKey),
    );
  }

  test("copies a command that adds the counter's step", async () => {
    await createUpDownCounter(device, {step: 5});
    await openApiSheet();

    expect(await runCopiedCommand()).toMatchObject({value: 5});
  });

  test('copies a command that resets the counter', async () => {
    await createUpDownCounter(device);
    await openApiSheet();

    await pressControl(phone, 'Reset', 'tab');

    expect(await runCopiedCommand()).toEqual({value: 0, version: 1});
  });

  test('gives a viewer a command that only reads', async () => {
    const owner = await createTestDevice();
    await addMember(owner, await createUpDownCounter(owner), device, 'viewer');
    await openApiSheet();

    expect(await runCopiedCommand()).toMatchObject({
      role: 'viewer',
      version: 0,
    });
  });
});
