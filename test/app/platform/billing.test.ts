import {billing} from '../../../lib/Platform/Native/billing';
import NativeBilling from '../../../lib/Platform/Native/specs/NativeBilling';

jest.mock('../../../lib/Platform/Native/specs/NativeBilling', () => ({
  purchase: jest.fn(),
  getOwnedToken: jest.fn(),
  syncPurchases: jest.fn(),
}));

const nativeBilling = jest.mocked(NativeBilling);

beforeEach(() => jest.clearAllMocks());

test.each([
  [
    {status: 'purchased', token: 'jws'},
    {status: 'purchased', receipt: {store: 'apple', token: 'jws'}},
  ],
  [{status: 'purchased'}, {status: 'failed'}],
  [{status: 'cancelled'}, {status: 'cancelled'}],
  [{status: 'pending'}, {status: 'pending'}],
  [{status: 'failed'}, {status: 'failed'}],
])('maps the native outcome %j to %j', async (outcome, expected) => {
  nativeBilling.purchase.mockResolvedValue(outcome);

  expect(await billing.buy()).toEqual(expected);
});

test('prompts for store credentials on restore only', async () => {
  nativeBilling.getOwnedToken.mockResolvedValue(null);

  await billing.getOwnedReceipt();
  expect(nativeBilling.syncPurchases).not.toHaveBeenCalled();

  await billing.restore();
  expect(nativeBilling.syncPurchases).toHaveBeenCalledTimes(1);
});
