import type {Device} from '../../lib/Domain/documents';
import {FREE_COUNTER_LIMIT} from '../../lib/Domain/limits';
import {createTestReceipt} from '../fakes/fakeBilling';
import {readDocument} from '../support/admin';
import {readOwnedCounters} from '../support/countdownScreen';
import {createUpDownCounter} from '../support/counterBuilders';
import {pressControl, typeText} from '../support/counterScreen';
import {renderApp, type RenderedPhone} from '../support/renderApp';
import {createTestDevice, type TestDevice} from '../support/testDevice';
import type {PhoneOptions} from '../support/testPhone';
import {waitUntil} from '../support/waitUntil';

const UNLOCK_LABEL = 'Unlock for $9.99, once';

let device: TestDevice;
let phone: RenderedPhone;

beforeEach(async () => {
  device = await createTestDevice();
});

async function openProScreen(setUp?: PhoneOptions['setUp']) {
  phone = await renderApp({device, setUp});
  await pressControl(phone, 'Settings', 'tab');
  await pressControl(phone, /^Countalong Pro/);
}

async function readIsPro({deviceId} = device) {
  return (await readDocument<Device>(`devices/${deviceId}`))?.isPro;
}

describe('at the free counter limit', () => {
  beforeEach(async () => {
    for (let index = 0; index < FREE_COUNTER_LIMIT; index += 1) {
      await createUpDownCounter(device);
    }
    phone = await renderApp({device});
    await pressControl(phone, 'New counter');
    await typeText(phone, 'Name', 'Eleventh');
    await pressControl(phone, 'Save');
  });

  test('acceptance check 10: creating another counter opens the Pro prompt', async () => {
    expect(
      await phone.screen.findByText("You've used all 10 free counters."),
    ).toBeOnTheScreen();
    expect(await readOwnedCounters(phone)).toHaveLength(FREE_COUNTER_LIMIT);
  });

  test('creates and opens the counter after the purchase', async () => {
    await pressControl(phone, UNLOCK_LABEL);

    expect(await phone.screen.findByText('Activity')).toBeOnTheScreen();
    expect(await readOwnedCounters(phone)).toContainEqual(
      expect.objectContaining({name: 'Eleventh'}),
    );
  });

  test('returns to the filled form when the prompt is closed', async () => {
    await pressControl(phone, 'Close');

    expect(await phone.screen.findByDisplayValue('Eleventh')).toBeOnTheScreen();
  });
});

test('shows the number of free counters used in Settings', async () => {
  await createUpDownCounter(device);
  phone = await renderApp({device});

  await pressControl(phone, 'Settings', 'tab');

  expect(
    await phone.screen.findByText('1 of 10 free counters used'),
  ).toBeOnTheScreen();
});

describe('buying', () => {
  test("shows the store's price", async () => {
    await openProScreen(({billing}) => (billing.displayPrice = '8,99 €'));

    expect(
      await phone.screen.findByText('Unlock for 8,99 €, once'),
    ).toBeOnTheScreen();
  });

  test('unlocks Pro and finishes the transaction', async () => {
    await openProScreen();

    await pressControl(phone, UNLOCK_LABEL);

    expect(
      await phone.screen.findByText('Pro is yours, for good.'),
    ).toBeOnTheScreen();
    await waitUntil(() => phone.billing.finishCount > 0);
  });

  test('shows no notice after a cancelled purchase', async () => {
    const cancelPurchase = jest.fn(async () => 'cancelled' as const);
    await openProScreen(
      ({billing}) => (billing.getPurchaseStatus = cancelPurchase),
    );

    await pressControl(phone, UNLOCK_LABEL);

    await waitUntil(() => cancelPurchase.mock.calls.length > 0);
    await phone.screen.findByRole('button', {name: UNLOCK_LABEL, busy: false});
    expect(phone.screen.queryByText(/payment|purchase is/)).toBeNull();
  });

  test.each([
    ['failed', /The payment didn't go through/],
    ['pending', /waiting for approval/],
  ] as const)(
    'explains a %s purchase and grants nothing',
    async (status, message) => {
      await openProScreen(({billing}) => (billing.purchaseStatus = status));

      await pressControl(phone, UNLOCK_LABEL);

      expect(await phone.screen.findByText(message)).toBeOnTheScreen();
      expect(await readIsPro()).toBe(false);
    },
  );

  test('loads the price on "Try again" after the store was unavailable', async () => {
    await openProScreen(({billing}) => (billing.isAvailable = false));
    await phone.screen.findByText(/Can't reach the store/);
    phone.billing.isAvailable = true;

    await pressControl(phone, 'Try again');

    expect(await phone.screen.findByText(UNLOCK_LABEL)).toBeOnTheScreen();
  });

  test('takes no payment while offline', async () => {
    await openProScreen();
    await phone.screen.findByText(UNLOCK_LABEL);
    phone.goOffline();

    await pressControl(phone, UNLOCK_LABEL);

    expect(
      await phone.screen.findByText("You're offline. Connect and try again."),
    ).toBeOnTheScreen();
    expect(phone.billing.ownedReceipt).toBeNull();
  });
});

describe('purchase recovery', () => {
  test('completes an unverified purchase on the next launch', async () => {
    await openProScreen();
    const stopDropping = phone.network.dropRequests('verifyPurchase');
    await pressControl(phone, UNLOCK_LABEL);
    await phone.screen.findByText(/Your purchase is safe/);
    stopDropping();

    await phone.restart();

    expect(await phone.screen.findByText('Pro unlocked')).toBeOnTheScreen();
    expect(await readIsPro()).toBe(true);
  });

  test('completes a pending purchase when the app returns to the foreground', async () => {
    await openProScreen(({billing}) => (billing.purchaseStatus = 'pending'));
    await pressControl(phone, UNLOCK_LABEL);
    await phone.screen.findByText(/waiting for approval/);
    phone.billing.ownedReceipt = createTestReceipt();

    phone.lifecycle.resumeApp();

    expect(
      await phone.screen.findByText('Pro is yours, for good.'),
    ).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test('says when there is nothing to restore', async () => {
    await openProScreen();

    await pressControl(phone, 'Restore purchase');

    expect(
      await phone.screen.findByText(/Nothing to restore/),
    ).toBeOnTheScreen();
  });

  test('says when the purchase was refunded', async () => {
    await openProScreen(
      ({billing}) => (billing.ownedReceipt = createTestReceipt('refunded')),
    );

    await pressControl(phone, 'Restore purchase');

    expect(
      await phone.screen.findByText('This purchase was refunded.'),
    ).toBeOnTheScreen();
  });

  describe('a purchase that another identity holds', () => {
    let holder: TestDevice;

    beforeEach(async () => {
      const receipt = createTestReceipt();
      holder = await createTestDevice();
      await holder.callFunction('verifyPurchase', receipt);
      await openProScreen(({billing}) => (billing.ownedReceipt = receipt));
    });

    test('does not move it on launch or with Unlock', async () => {
      await pressControl(phone, UNLOCK_LABEL);

      expect(
        await phone.screen.findByText(/in use elsewhere/),
      ).toBeOnTheScreen();
      expect(await readIsPro(holder)).toBe(true);
    });

    test('moves it with Restore', async () => {
      await pressControl(phone, 'Restore purchase');

      expect(
        await phone.screen.findByText('Pro is yours, for good.'),
      ).toBeOnTheScreen();
      expect(await readIsPro(holder)).toBe(false);
    });
  });
});
