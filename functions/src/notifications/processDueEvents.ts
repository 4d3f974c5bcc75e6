import {SECOND_MS} from '../../../lib/Domain/durations';
import {createDeadline} from '../core/bulkWrites';
import {getCollections} from '../core/collections';
import type {Dependencies} from '../core/dependencies';
import {logError} from '../core/logging';
import {claimDueNotices, removeSentNotices} from './noticeClaims';
import {sendNotices} from './sendNotices';

/** Ends within the function's 60 s timeout; what remains is still due in the next run. */
const RUN_DURATION_MS = 45 * SECOND_MS;
const CONCURRENT_COUNTER_COUNT = 100;

export async function processCounterEvents(
  dependencies: Dependencies,
  counterId: string,
): Promise<void> {
  const notices = await claimDueNotices(dependencies, counterId);
  if (notices.length > 0) {
    await sendNotices(dependencies, counterId, notices);
    await removeSentNotices(dependencies, counterId, notices);
  }
}

/** Sends every due notice, oldest first. A failure on one counter delays no other. */
export async function processDueEvents(
  dependencies: Dependencies,
): Promise<void> {
  const {firestore, clock, logger} = dependencies;
  const deadline = createDeadline(clock, RUN_DURATION_MS);
  let query = getCollections(firestore)
    .counters.where('bookkeeping.dueAt', '<=', clock.getNowMs())
    .orderBy('bookkeeping.dueAt')
    .limit(CONCURRENT_COUNTER_COUNT);
  while (!deadline.hasPassed()) {
    const {docs} = await query.get();
    await Promise.all(
      docs.map(({id}) =>
        processCounterEvents(dependencies, id).catch(error =>
          logError(logger, 'notice_failed', error),
        ),
      ),
    );
    if (docs.length < CONCURRENT_COUNTER_COUNT) {
      return;
    }
    query = query.startAfter(docs.at(-1));
  }
}
