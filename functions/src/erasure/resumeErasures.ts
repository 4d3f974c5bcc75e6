import {SECOND_MS} from '../../../lib/Domain/durations';
import {createDeadline} from '../core/bulkWrites';
import {getCollections} from '../core/collections';
import type {Dependencies} from '../core/dependencies';
import {logError} from '../core/logging';
import {eraseDevice} from './eraseDevice';

/** Ends before the next run starts, a minute later. */
const RUN_DURATION_MS = 50 * SECOND_MS;
const MAX_DEVICES_PER_RUN = 20;

export async function resumeErasures(
  dependencies: Dependencies,
): Promise<void> {
  const {firestore, clock, logger} = dependencies;
  const deadline = createDeadline(clock, RUN_DURATION_MS);
  const {devices} = getCollections(firestore);
  const {docs} = await devices
    .where('deletedAt', '>', 0)
    .limit(MAX_DEVICES_PER_RUN)
    .get();
  await Promise.all(
    docs.map(({id}) =>
      eraseDevice(dependencies, id, deadline).catch(error =>
        logError(logger, 'erasure_interrupted', error),
      ),
    ),
  );
}
