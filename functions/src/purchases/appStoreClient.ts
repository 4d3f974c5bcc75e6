import {z} from 'zod';
import {
  APPLICATION_ID,
  PRO_PRODUCT_ID,
} from '../../../lib/Domain/storeIdentifiers';
import {verifyAppleSignedData} from './appleSignedData';
import type {AppStoreClient, PurchaseStatus} from './storeClients';

/** SHA-256 of "Apple Root CA - G3", listed at https://www.apple.com/certificateauthority/. */
export const APPLE_ROOT_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

const proTransactionSchema = z.object({
  bundleId: z.literal(APPLICATION_ID),
  productId: z.literal(PRO_PRODUCT_ID),
  // App Review buys in Sandbox with the release build.
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string(),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
});

const notificationSchema = z.object({
  notificationType: z.string(),
  signedDate: z.number(),
  data: z.object({signedTransactionInfo: z.string().optional()}).optional(),
});

const IS_REVOKED_BY_NOTIFICATION_TYPE = new Map([
  ['REFUND', true],
  ['REVOKE', true],
  ['REFUND_REVERSED', false],
]);

export function createAppStoreClient(rootFingerprint: string): AppStoreClient {
  /** Returns null for data that is forged, malformed or outside `schema`. */
  function readSignedData<Payload>(jws: string, schema: z.ZodType<Payload>) {
    return verifyAppleSignedData(jws, rootFingerprint)
      .then(payload => schema.parse(payload))
      .catch(() => null);
  }

  async function readPurchase(jws: string): Promise<PurchaseStatus | null> {
    const transaction = await readSignedData(jws, proTransactionSchema);
    return (
      transaction && {
        store: 'apple',
        storePurchaseId: `${transaction.environment}:${transaction.originalTransactionId}`,
        isRevoked: transaction.revocationDate !== undefined,
        reportedAt: transaction.signedDate,
      }
    );
  }

  return {
    async checkReceipt(signedTransaction) {
      const purchase = await readPurchase(signedTransaction);
      return purchase ? {purchase} : {refusal: 'invalid_receipt'};
    },

    async readNotification(signedPayload) {
      const notification = await readSignedData(
        signedPayload,
        notificationSchema,
      );
      if (!notification) {
        return {isAuthentic: false};
      }
      const {notificationType, signedDate, data} = notification;
      const isRevoked = IS_REVOKED_BY_NOTIFICATION_TYPE.get(notificationType);
      if (isRevoked === undefined || !data?.signedTransactionInfo) {
        return {isAuthentic: true, purchase: null};
      }
      const purchase = await readPurchase(data.signedTransactionInfo);
      return {
        isAuthentic: true,
        purchase: purchase && {...purchase, isRevoked, reportedAt: signedDate},
      };
    },
  };
}
