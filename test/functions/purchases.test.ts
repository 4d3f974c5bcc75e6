import {integrationEndpoints} from '../../functions/src/integrations';
import {createAppStoreClient} from '../../functions/src/purchases/appStoreClient';
import {pollVoidedPurchases} from '../../functions/src/purchases/pollVoidedPurchases';
import type {Device} from '../../lib/Domain/documents';
import {createUuid} from '../../lib/Domain/random';
import type {Receipt} from '../../lib/Platform/billing';
import {startPlayApiMock} from '../fakes/playApiMock';
import {readDocument, readDocuments} from '../support/admin';
import {
  createRoot,
  createSigner,
  getFingerprint,
  signNotification,
  signTransaction,
  type Signer,
} from '../support/appleSigning';
import {
  createTestDependencies,
  hostHttpFunction,
} from '../support/hostedFunctions';
import {createTestDevice, type TestDevice} from '../support/testDevice';

let signer: Signer;
let play: Awaited<ReturnType<typeof startPlayApiMock>>;
let dependencies: ReturnType<typeof createTestDependencies>;
let buyer: TestDevice;

beforeEach(async () => {
  const root = await createRoot();
  signer = await createSigner(root);
  play = await startPlayApiMock();
  const clients = {
    apple: createAppStoreClient(getFingerprint(root)),
    google: play.client,
  };
  dependencies = createTestDependencies({
    loadStoreClients: async () => clients,
  });
  buyer = await createTestDevice();
});

async function createAppleReceipt(overrides?: object): Promise<Receipt> {
  return {store: 'apple', token: await signTransaction(signer, overrides)};
}

function createPlayReceipt(purchaseState = 0): Receipt {
  return {store: 'google', token: play.addPurchase({purchaseState})};
}

function verifyReceipt(
  {deviceId}: TestDevice,
  receipt: Receipt,
  isRestore = false,
) {
  return integrationEndpoints.verifyPurchase(dependencies, {
    auth: {uid: deviceId, token: {}},
    data: {...receipt, isRestore},
  });
}

async function readIsPro({deviceId}: TestDevice) {
  return (await readDocument<Device>(`devices/${deviceId}`))?.isPro;
}

async function expectRefusedVerification(
  verification: Promise<unknown>,
  reason: string,
) {
  await expect(verification).rejects.toMatchObject({details: {reason}});
}

async function postNotification(signedPayload: string): Promise<number> {
  const origin = await hostHttpFunction(
    'receiveAppleNotification',
    dependencies,
  );
  const response = await fetch(origin, {
    method: 'POST',
    body: JSON.stringify({signedPayload}),
  });
  return response.status;
}

async function notifyApple(
  type: string,
  {token}: Receipt,
  signedDate?: number,
) {
  expect(
    await postNotification(
      await signNotification(signer, type, token, signedDate),
    ),
  ).toBe(200);
}

describe('verifyPurchase', () => {
  test.each([
    ['apple', createAppleReceipt],
    ['google', async () => createPlayReceipt()],
  ])(
    'grants Pro for a purchase from %s, also when repeated',
    async (_store, createReceipt) => {
      const receipt = await createReceipt();

      await verifyReceipt(buyer, receipt);
      await verifyReceipt(buyer, receipt);

      expect(await readIsPro(buyer)).toBe(true);
    },
  );

  test.each<[string, string, () => Promise<Receipt>]>([
    [
      'forged',
      'invalid_receipt',
      async () => ({
        store: 'apple',
        token: await signTransaction(await createSigner(await createRoot())),
      }),
    ],
    [
      'foreign',
      'invalid_receipt',
      () => createAppleReceipt({bundleId: 'com.example.other'}),
    ],
    ['pending', 'purchase_pending', async () => createPlayReceipt(2)],
    [
      'refunded Apple',
      'purchase_refunded',
      () => createAppleReceipt({revocationDate: 1}),
    ],
    ['refunded Play', 'purchase_refunded', async () => createPlayReceipt(1)],
  ])(
    'grants nothing for a %s receipt',
    async (_kind, reason, createReceipt) => {
      await expectRefusedVerification(
        verifyReceipt(buyer, await createReceipt(), true),
        reason,
      );

      expect(await readIsPro(buyer)).toBe(false);
    },
  );

  test("does not store Play's token", async () => {
    const receipt = createPlayReceipt();
    await verifyReceipt(buyer, receipt);

    const purchases = await readDocuments('purchases', {
      deviceId: buyer.deviceId,
    });

    expect(purchases).toHaveLength(1);
    expect(JSON.stringify(purchases)).not.toContain(receipt.token);
  });
});

describe('one purchase on several identities', () => {
  test('stays with its holder without a restore', async () => {
    const originalTransactionId = createUuid();
    await verifyReceipt(
      buyer,
      await createAppleReceipt({originalTransactionId}),
    );
    const secondReceipt = await createAppleReceipt({originalTransactionId});

    await expectRefusedVerification(
      verifyReceipt(await createTestDevice(), secondReceipt),
      'purchase_owned_elsewhere',
    );

    expect(await readIsPro(buyer)).toBe(true);
  });

  test('moves with a restore', async () => {
    const receipt = createPlayReceipt();
    const newDevice = await createTestDevice();
    await verifyReceipt(buyer, receipt);

    await verifyReceipt(newDevice, receipt, true);

    expect([await readIsPro(buyer), await readIsPro(newDevice)]).toEqual([
      false,
      true,
    ]);
  });

  test('unlocks one of two devices that restore it at once', async () => {
    const receipt = await createAppleReceipt();
    const devices = [buyer, await createTestDevice()];

    await Promise.all(
      devices.map(device => verifyReceipt(device, receipt, true)),
    );

    expect((await Promise.all(devices.map(readIsPro))).sort()).toEqual([
      false,
      true,
    ]);
  });

  test('can be claimed again after its holder is erased', async () => {
    const receipt = createPlayReceipt();
    const newDevice = await createTestDevice();
    await verifyReceipt(buyer, receipt);
    await buyer.callFunction('deleteDeviceData', {});

    await verifyReceipt(newDevice, receipt);

    expect(await readIsPro(newDevice)).toBe(true);
  });
});

describe('refunds', () => {
  let receipt: Receipt;

  beforeEach(async () => {
    receipt = await createAppleReceipt();
    await verifyReceipt(buyer, receipt);
  });

  test("removes Pro on Apple's REFUND", async () => {
    await notifyApple('REFUND', receipt);

    expect(await readIsPro(buyer)).toBe(false);
  });

  test('refuses the earlier receipt, even after its holder is erased', async () => {
    await notifyApple('REFUND', receipt);
    await buyer.callFunction('deleteDeviceData', {});

    await expectRefusedVerification(
      verifyReceipt(await createTestDevice(), receipt, true),
      'purchase_refunded',
    );
  });

  test('remembers a refund that precedes the first verification', async () => {
    const unclaimedReceipt = await createAppleReceipt();
    await notifyApple('REFUND', unclaimedReceipt);

    await expectRefusedVerification(
      verifyReceipt(buyer, unclaimedReceipt),
      'purchase_refunded',
    );
  });

  test('returns Pro on REFUND_REVERSED', async () => {
    await notifyApple('REFUND', receipt, Date.now() - 1000);
    await notifyApple('REFUND_REVERSED', receipt);

    expect(await readIsPro(buyer)).toBe(true);
  });

  test('ignores a REFUND that is older than its reversal', async () => {
    const refundedAt = Date.now() - 1000;
    await notifyApple('REFUND_REVERSED', receipt);
    await notifyApple('REFUND', receipt, refundedAt);

    expect(await readIsPro(buyer)).toBe(true);
  });

  test('keeps Pro while another purchase is valid', async () => {
    await verifyReceipt(buyer, createPlayReceipt());

    await notifyApple('REFUND', receipt);

    expect(await readIsPro(buyer)).toBe(true);
  });

  test('refuses a forged notification', async () => {
    const foreignSigner = await createSigner(await createRoot());

    expect(
      await postNotification(
        await signNotification(foreignSigner, 'REFUND', receipt.token),
      ),
    ).toBe(400);
    expect(await readIsPro(buyer)).toBe(true);
  });

  test('removes Pro for a purchase that Play lists as voided', async () => {
    const playBuyer = await createTestDevice();
    const playReceipt = createPlayReceipt();
    await verifyReceipt(playBuyer, playReceipt);
    play.voidedTokens.push(createUuid(), playReceipt.token);

    await pollVoidedPurchases(dependencies);

    expect([await readIsPro(playBuyer), await readIsPro(buyer)]).toEqual([
      false,
      true,
    ]);
  });
});
