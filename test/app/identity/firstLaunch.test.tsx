import {buildInviteLink} from '../../../lib/Domain/inviteLink';
import {hashSecret} from '../../../lib/Domain/secrets';
import {createUpDownCounter} from '../../support/counterBuilders';
import {renderApp} from '../../support/renderApp';
import {pressControl} from '../../support/counterScreen';
import {createUniqueName, readDevicesNamed} from '../../support/sessionState';
import {createTestDevice} from '../../support/testDevice';
import {waitUntil} from '../../support/waitUntil';
import {completeFirstLaunch, submitName} from './identitySteps';

const OFFLINE_BANNER = /You're offline/;

async function createInviteLink(): Promise<string> {
  const owner = await createTestDevice({displayName: 'Mia'});
  const counterId = await createUpDownCounter(owner, {name: 'Guests in'});
  const {token} = await owner.callFunction('createInvite', {
    counterId,
    role: 'editor',
  });
  return buildInviteLink('https://countalong.test', token);
}

function waitForDevice(displayName: string) {
  return waitUntil(
    async () => (await readDevicesNamed(displayName))[0] ?? null,
  );
}

test('acceptance check 1: entering the name "Sam" on a fresh install shows "No counters yet"', async () => {
  const phone = await renderApp();

  await completeFirstLaunch(phone, 'Sam');

  expect(await phone.screen.findByText('No counters yet')).toBeVisible();
});

describe('display name', () => {
  test('registers the normalized name with the hash of the keychain code', async () => {
    const name = createUniqueName();
    const phone = await renderApp();

    await submitName(phone, `  Zoe\u0308 ${name} `);

    const device = await waitForDevice(`Zoë ${name}`);
    expect(device.secretHash).toBe(hashSecret(phone.secretStorage.secret!));
  });

  test.each([
    ['   ', 'Enter a name'],
    ['x'.repeat(31), 'Use 30 characters or fewer'],
    ['Sam\u202Eexe', 'Remove line breaks and hidden characters'],
  ])('refuses %j and keeps the text', async (text, message) => {
    const phone = await renderApp();

    await submitName(phone, text);

    expect(await phone.screen.findByText(message)).toBeVisible();
    expect(phone.screen.getByDisplayValue(text)).toBeVisible();
  });

  test('contacts no server before a name is entered', async () => {
    const phone = await renderApp();

    await phone.screen.findByText('Start counting');

    expect(phone.network.calls).toEqual([]);
    expect(phone.services.firebase.auth.currentUser).toBeNull();
  });
});

test.each([
  ['Terms', '/terms'],
  ['Privacy policy', '/privacy'],
])('the %s link opens %s', async (label, path) => {
  const phone = await renderApp();

  await pressControl(phone, label);

  expect(phone.links.openedUrls).toEqual([
    phone.services.config.linkOrigin + path,
  ]);
});

describe('notification question', () => {
  test('"Not now" opens Home without the system prompt', async () => {
    const phone = await renderApp();

    await completeFirstLaunch(phone);

    await phone.screen.findByText('No counters yet');
    expect(phone.push.permission).toBe('undetermined');
  });

  test.each(['granted', 'denied'] as const)(
    'opens Home after the system prompt is %s',
    async answer => {
      const phone = await renderApp();
      phone.push.permissionAnswer = answer;
      await submitName(phone, 'Sam');

      await pressControl(phone, 'Allow notifications');

      await phone.screen.findByText('No counters yet');
      expect(phone.push.permission).toBe(answer);
    },
  );

  test('is skipped when permission is already granted', async () => {
    const phone = await renderApp({notificationPermission: 'granted'});

    await submitName(phone, 'Sam');

    expect(await phone.screen.findByText('No counters yet')).toBeVisible();
  });
});

describe('invite on a fresh install', () => {
  test('goes from the name to the invite to the counter', async () => {
    const phone = await renderApp({initialUrl: await createInviteLink()});
    await phone.screen.findByText('Your invite is next');

    await submitName(phone, 'Sam');
    await pressControl(phone, 'Join');

    expect(await phone.screen.findByText('Activity')).toBeVisible();
    expect(phone.screen.queryByText('Allow notifications')).toBeNull();
  });

  test('postpones the notification question to the next launch', async () => {
    const phone = await renderApp({initialUrl: await createInviteLink()});
    await submitName(phone, 'Sam');
    await pressControl(phone, 'Join');
    await phone.screen.findByText('Activity');

    await phone.restart();

    expect(await phone.screen.findByText('Allow notifications')).toBeVisible();
  });

  test('survives a restart before the name is entered', async () => {
    const phone = await renderApp({initialUrl: await createInviteLink()});
    await phone.screen.findByText('Your invite is next');

    await phone.restart();
    await submitName(phone, 'Sam');

    expect(await phone.screen.findByText('Guests in')).toBeVisible();
  });

  test('survives the sign-up limit, which has its own message', async () => {
    const phone = await renderApp({
      initialUrl: await createInviteLink(),
      authBehaviour: 'rate_limited',
    });
    await submitName(phone, 'Sam');
    await phone.screen.findByText(/mobile data/);

    phone.setAuthBehaviour('normal');

    expect(await phone.screen.findByText('Guests in')).toBeVisible();
  });
});

describe('sign-in states', () => {
  test('offline first launch opens Home and registers after reconnecting', async () => {
    const name = createUniqueName();
    const phone = await renderApp({isOffline: true});
    await completeFirstLaunch(phone, name);
    await phone.screen.findByText(OFFLINE_BANNER);
    await phone.screen.findByText('No counters yet');

    phone.goOnline();

    expect((await waitForDevice(name)).id).toBe(phone.deviceId);
  });

  test('a slow sign-in shows a spinner, then the offline banner', async () => {
    const phone = await renderApp({
      authBehaviour: 'slow',
      notificationPermission: 'granted',
    });

    await submitName(phone, 'Sam');

    expect(await phone.screen.findByRole('progressbar')).toBeVisible();
    expect(await phone.screen.findByText(OFFLINE_BANNER)).toBeVisible();
  });

  test('an unreachable sign-in retries until it succeeds', async () => {
    const phone = await renderApp({authBehaviour: 'unreachable'});
    await completeFirstLaunch(phone);
    await phone.screen.findByText(OFFLINE_BANNER);

    phone.setAuthBehaviour('normal');

    await waitUntil(() => !phone.screen.queryByText(OFFLINE_BANNER));
    expect(phone.network.countCalls('registerDevice')).toBe(1);
  });

  test('a refused sign-in shows "Can\'t start, try again" and a retry', async () => {
    const name = createUniqueName();
    const phone = await renderApp({authBehaviour: 'refused'});
    await completeFirstLaunch(phone, name);
    await phone.screen.findByText("Can't start, try again");

    phone.setAuthBehaviour('normal');
    await pressControl(phone, 'Try again');

    expect((await waitForDevice(name)).id).toBe(phone.deviceId);
  });
});
