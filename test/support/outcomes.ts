import {ApiError} from '../../lib/Apis/apiError';

/** Returns `ok`, or the reason of a refusal. Rethrows any other error. */
export async function getOutcome(request: Promise<unknown>): Promise<string> {
  try {
    await request;
    return 'ok';
  } catch (error) {
    if (error instanceof ApiError) {
      return error.reason;
    }
    throw error;
  }
}

/** Counts the outcomes of concurrent requests, as in `{ok: 2, invalid_invite: 1}`. */
export async function countOutcomes(
  requests: Promise<unknown>[],
): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(requests.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export async function expectFieldError(
  request: Promise<unknown>,
  field: string,
): Promise<void> {
  await expect(request).rejects.toMatchObject({
    reason: 'invalid_argument',
    details: {field},
    message: expect.stringContaining(field),
  });
}
