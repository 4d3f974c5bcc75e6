import {MINUTE_MS, SECOND_MS} from '../../../lib/Domain/durations';
import {API_REQUESTS_PER_MINUTE} from '../../../lib/Domain/limits';
import {getCollections} from '../core/collections';
import type {Dependencies} from '../core/dependencies';
import {runOptimisticTransaction} from '../core/optimisticTransaction';
import {HttpError} from '../http/httpError';

function createRateLimitError(waitMs: number): HttpError {
  const seconds = Math.ceil(waitMs / SECOND_MS);
  return new HttpError(
    'rate_limit_exceeded',
    `an API key allows ${API_REQUESTS_PER_MINUTE} requests a minute; retry in ${seconds} s`,
    {'Retry-After': String(seconds)},
  );
}

/** Admits `requestCount` requests in one commit, as far as the sliding window has room. */
function admitRequests(
  {firestore, clock}: Dependencies,
  keyId: string,
  requestCount: number,
): Promise<PromiseSettledResult<void>[]> {
  const ref = getCollections(firestore).rateLimits.doc(keyId);
  return runOptimisticTransaction(firestore, async transaction => {
    const storedTimes = (await transaction.get(ref))?.requestTimes ?? [];
    const nowMs = clock.getNowMs();
    const requestTimes = storedTimes.filter(time => time > nowMs - MINUTE_MS);
    const hasRoom = () => requestTimes.length < API_REQUESTS_PER_MINUTE;

    async function admitRequest() {
      if (!hasRoom()) {
        throw createRateLimitError(
          Math.min(...requestTimes) + MINUTE_MS - nowMs,
        );
      }
      requestTimes.push(nowMs);
    }

    const outcomes = await Promise.allSettled(
      Array.from({length: requestCount}, admitRequest),
    );
    if (outcomes.some(({status}) => status === 'fulfilled')) {
      transaction.set(ref, {requestTimes, expiresAt: nowMs + MINUTE_MS});
    }
    return outcomes;
  });
}

/** Counts one request, or throws `rate_limit_exceeded`. Refused requests do not count. */
export function countRequest(
  dependencies: Dependencies,
  keyId: string,
): Promise<void> {
  return dependencies.groupCommitter.submitRequest<null, void>(
    `rateLimits/${keyId}`,
    {
      item: null,
      writeCount: 1,
      commitGroup: group => admitRequests(dependencies, keyId, group.length),
    },
  );
}
