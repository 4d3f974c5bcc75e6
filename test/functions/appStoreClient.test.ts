import fc from 'fast-check';
import {
  APPLE_ROOT_FINGERPRINT,
  createAppStoreClient,
} from '../../functions/src/purchases/appStoreClient';
import type {AppStoreClient} from '../../functions/src/purchases/storeClients';
import {DAY_MS} from '../../lib/Domain/durations';
import {
  createRoot,
  createSigner,
  getFingerprint,
  signNotification,
  signTransaction,
  type ChainOverrides,
  type Signer,
} from '../support/appleSigning';

const INVALID = {refusal: 'invalid_receipt'};

let root: Signer;
let signer: Signer;
let client: AppStoreClient;

beforeAll(async () => {
  root = await createRoot();
  signer = await createSigner(root);
  client = createAppStoreClient(getFingerprint(root));
});

async function checkTransaction(by: Signer, overrides?: object) {
  return client.checkReceipt(await signTransaction(by, overrides));
}

describe('checkReceipt', () => {
  test.each(['Production', 'Sandbox'])(
    'accepts a %s purchase',
    async environment => {
      expect(
        await checkTransaction(signer, {
          environment,
          originalTransactionId: '7',
        }),
      ).toMatchObject({
        purchase: {storePurchaseId: `${environment}:7`, isRevoked: false},
      });
    },
  );

  test('reports a transaction with revocationDate as revoked', async () => {
    expect(
      await checkTransaction(signer, {revocationDate: Date.now()}),
    ).toMatchObject({purchase: {isRevoked: true}});
  });

  test('accepts a leaf that expired after signedDate', async () => {
    const expiredSigner = await createSigner(root, {
      leaf: {notAfterMs: Date.now() - DAY_MS},
    });
    expect(
      await checkTransaction(expiredSigner, {
        signedDate: Date.now() - 2 * DAY_MS,
      }),
    ).toHaveProperty('purchase');
  });

  test.each([
    {bundleId: 'com.example.other'},
    {productId: 'com.countalong.app.other'},
    {environment: 'Xcode'},
  ])('refuses a transaction with %j', async overrides => {
    expect(await checkTransaction(signer, overrides)).toEqual(INVALID);
  });

  test.each<[string, ChainOverrides]>([
    ['a leaf without the signing OID', {leaf: {extensionOid: '1.2.3'}}],
    [
      'an intermediate without its OID',
      {intermediate: {extensionOid: '1.2.3'}},
    ],
    ['an intermediate that is no CA', {intermediate: {isCa: false}}],
    [
      'a leaf that expired before signedDate',
      {leaf: {notAfterMs: Date.now() - DAY_MS}},
    ],
  ])('refuses %s', async (_description, overrides) => {
    expect(await checkTransaction(await createSigner(root, overrides))).toEqual(
      INVALID,
    );
  });

  test("refuses the test chain under Apple's pinned root", async () => {
    const releaseClient = createAppStoreClient(APPLE_ROOT_FINGERPRINT);
    expect(
      await releaseClient.checkReceipt(await signTransaction(signer)),
    ).toEqual(INVALID);
  });

  test.each([1, 2, 3])(
    'refuses a chain whose first %i certificates come from another root',
    async foreignCount => {
      const foreignSigner = await createSigner(await createRoot());
      const chain = [
        ...foreignSigner.chain.slice(0, foreignCount),
        ...signer.chain.slice(foreignCount),
      ];
      expect(await checkTransaction({...foreignSigner, chain})).toEqual(
        INVALID,
      );
    },
  );

  test("refuses a signature by a key other than the leaf's", async () => {
    const {privateKey} = await createRoot();
    expect(await checkTransaction({...signer, privateKey})).toEqual(INVALID);
  });

  test('refuses arbitrary text', async () => {
    const segments = fc.array(fc.base64String(), {maxLength: 4});
    const texts = fc.oneof(
      fc.string(),
      segments.map(parts => parts.join('.')),
    );
    await fc.assert(
      fc.asyncProperty(texts, async text => {
        expect(await client.checkReceipt(text)).toEqual(INVALID);
      }),
      {seed: 1},
    );
  });
});

describe('readNotification', () => {
  test.each([
    ['REFUND', true],
    ['REVOKE', true],
    ['REFUND_REVERSED', false],
  ])('reads %s as isRevoked=%s', async (type, isRevoked) => {
    const payload = await signNotification(
      signer,
      type,
      await signTransaction(signer),
    );
    expect(await client.readNotification(payload)).toMatchObject({
      isAuthentic: true,
      purchase: {isRevoked},
    });
  });

  test('finds no purchase in a TEST notification', async () => {
    expect(
      await client.readNotification(await signNotification(signer, 'TEST')),
    ).toEqual({
      isAuthentic: true,
      purchase: null,
    });
  });

  test('refuses a notification signed under another root', async () => {
    const foreignSigner = await createSigner(await createRoot());
    const payload = await signNotification(
      foreignSigner,
      'REFUND',
      await signTransaction(signer),
    );
    expect(await client.readNotification(payload)).toEqual({
      isAuthentic: false,
    });
  });

  test('ignores an inner transaction signed under another root', async () => {
    const foreignSigner = await createSigner(await createRoot());
    const payload = await signNotification(
      signer,
      'REFUND',
      await signTransaction(foreignSigner),
    );
    expect(await client.readNotification(payload)).toMatchObject({
      purchase: null,
    });
  });
});
