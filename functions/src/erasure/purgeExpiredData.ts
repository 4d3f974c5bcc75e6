import {DAY_MS, MINUTE_MS} from '../../../lib/Domain/durations';
import {DELETED_COUNTER_RETENTION_DAYS} from '../../../lib/Domain/limits';
import {createDeadline, deleteMatches} from '../core/bulkWrites';
import {getCollections} from '../core/collections';
import type {Dependencies} from '../core/dependencies';
import {purgeCounter} from './purgeCounter';

export const PURGE_DURATION_MS = 8 * MINUTE_MS;
export const PUSH_MESSAGE_RETENTION_DAYS = 7;
const REVOKED_KEY_RETENTION_DAYS = 30;

export async function purgeExpiredData({
  firestore,
  clock,
}: Dependencies): Promise<void> {
  const {counters, invites, pushMessages, rateLimits, apiKeys} =
    getCollections(firestore);
  const deadline = createDeadline(clock, PURGE_DURATION_MS);
  const nowMs = clock.getNowMs();
  const getCutoff = (retentionDays: number) => nowMs - retentionDays * DAY_MS;

  await deleteMatches(
    [
      invites.where('expiresAt', '<=', nowMs),
      invites.where('revoked', '==', true),
      rateLimits.where('expiresAt', '<=', nowMs),
      apiKeys.where('revokedAt', '<=', getCutoff(REVOKED_KEY_RETENTION_DAYS)),
      pushMessages.where(
        'createdAt',
        '<=',
        getCutoff(PUSH_MESSAGE_RETENTION_DAYS),
      ),
    ],
    deadline,
  );

  const {docs} = await counters
    .where('deletedAt', '<=', getCutoff(DELETED_COUNTER_RETENTION_DAYS))
    .select()
    .get();
  for (const {id} of docs) {
    if (!(await purgeCounter(firestore, id, deadline))) {
      return;
    }
  }
}
