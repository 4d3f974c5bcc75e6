/** A loopback mock of the three Play Developer API methods that the server calls. */
import {
  androidpublisher,
  type androidpublisher_v3,
} from '@googleapis/androidpublisher';
import express from 'express';
import {createPlayStoreClient} from '../../functions/src/purchases/playStoreClient';
import {createUuid} from '../../lib/Domain/random';
import {startLoopbackServer} from '../support/loopbackServer';

type ProductPurchase = androidpublisher_v3.Schema$ProductPurchase;

const PURCHASES_PATH =
  '/androidpublisher/v3/applications/com.countalong.app/purchases';
const TOKEN_PATH = `${PURCHASES_PATH}/products/com.countalong.app.pro/tokens/:token`;

export async function startPlayApiMock() {
  const purchases = new Map<string, ProductPurchase>();
  const voidedTokens: string[] = [];
  /** HTTP statuses with which the next requests fail, in order. */
  const failures = {get: [] as number[], acknowledge: [] as number[]};

  const app = express();
  app.get(TOKEN_PATH, (request, response) => {
    const purchase = purchases.get(request.params.token);
    const status = failures.get.shift() ?? (purchase ? 200 : 400);
    response
      .status(status)
      .json(status === 200 ? purchase : {error: {code: status}});
  });
  app.post(`${TOKEN_PATH}\\:acknowledge`, (request, response) => {
    const status = failures.acknowledge.shift() ?? 204;
    const purchase = purchases.get(request.path.split(/[/:]/).at(-2) ?? '');
    if (purchase && status === 204) {
      purchase.acknowledgementState = 1;
    }
    response.status(status).end();
  });
  app.get(`${PURCHASES_PATH}/voidedpurchases`, (request, response) => {
    const index = Number(request.query.token ?? 0);
    const hasNextPage = index + 1 < voidedTokens.length;
    response.json({
      voidedPurchases: voidedTokens
        .slice(index, index + 1)
        .map(purchaseToken => ({purchaseToken})),
      tokenPagination: hasNextPage
        ? {nextPageToken: `${index + 1}`}
        : undefined,
    });
  });

  const api = androidpublisher({
    version: 'v3',
    rootUrl: await startLoopbackServer(app),
    fetchImplementation: fetch,
  });
  const logger = {error: jest.fn()};
  return {
    client: createPlayStoreClient(api, logger),
    logger,
    purchases,
    voidedTokens,
    failures,
    /** Returns the token of a new purchase, completed and unacknowledged by default. */
    addPurchase(overrides: ProductPurchase = {}): string {
      const token = `${createUuid()}.AO-J1`;
      purchases.set(token, {
        purchaseState: 0,
        acknowledgementState: 0,
        ...overrides,
      });
      return token;
    },
  };
}
