import {startPlayApiMock} from '../fakes/playApiMock';

let play: Awaited<ReturnType<typeof startPlayApiMock>>;

beforeEach(async () => {
  play = await startPlayApiMock();
});

describe('checkReceipt', () => {
  test('accepts and acknowledges a completed purchase', async () => {
    const token = play.addPurchase();

    expect(await play.client.checkReceipt(token)).toMatchObject({
      purchase: {store: 'google', storePurchaseId: token, isRevoked: false},
    });
    expect(play.purchases.get(token)?.acknowledgementState).toBe(1);
  });

  test('does not acknowledge a purchase twice', async () => {
    const token = play.addPurchase({acknowledgementState: 1});
    play.failures.acknowledge.push(400);

    expect(await play.client.checkReceipt(token)).toHaveProperty('purchase');
  });

  test('retries an acknowledgement after HTTP 503', async () => {
    const token = play.addPurchase();
    play.failures.acknowledge.push(503);

    await play.client.checkReceipt(token);

    expect(play.purchases.get(token)?.acknowledgementState).toBe(1);
  });

  test('refuses a purchase that cannot be acknowledged', async () => {
    play.failures.acknowledge.push(403);

    expect(await play.client.checkReceipt(play.addPurchase())).toEqual({
      refusal: 'store_unavailable',
    });
  });

  test('refuses a pending purchase without acknowledging it', async () => {
    const token = play.addPurchase({purchaseState: 2});

    expect(await play.client.checkReceipt(token)).toEqual({
      refusal: 'purchase_pending',
    });
    expect(play.purchases.get(token)?.acknowledgementState).toBe(0);
  });

  test('reports a canceled purchase as revoked', async () => {
    const token = play.addPurchase({purchaseState: 1});

    expect(await play.client.checkReceipt(token)).toMatchObject({
      purchase: {isRevoked: true},
    });
  });

  test('refuses a purchase of another product', async () => {
    const token = play.addPurchase({productId: 'com.countalong.app.other'});

    expect(await play.client.checkReceipt(token)).toEqual({
      refusal: 'invalid_receipt',
    });
  });

  test.each(['unknown', 'a/b?c#d', '..'])(
    'refuses the token %j',
    async token => {
      expect(await play.client.checkReceipt(token)).toEqual({
        refusal: 'invalid_receipt',
      });
    },
  );

  test('logs a failed request without its token', async () => {
    const token = play.addPurchase();
    play.failures.get.push(401);

    expect(await play.client.checkReceipt(token)).toEqual({
      refusal: 'store_unavailable',
    });
    expect(play.logger.error.mock.calls).toEqual([
      ['play_request_failed', {status: 401}],
    ]);
  });
});

describe('listVoidedPurchases', () => {
  test('reads every page', async () => {
    play.voidedTokens.push('first', 'second', 'third');

    expect(await play.client.listVoidedPurchases()).toMatchObject(
      play.voidedTokens.map(storePurchaseId => ({
        storePurchaseId,
        isRevoked: true,
      })),
    );
  });
});
