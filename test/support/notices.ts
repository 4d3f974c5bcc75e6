import {createDependencies} from '../../functions/src/core/dependencies';
import {processCounterEvents} from '../../functions/src/notifications/processDueEvents';
import {adminApp} from './admin';

/** Runs the server's notification job for one counter, as it would at `nowMs`. */
export function processNoticesAt(
  counterId: string,
  nowMs: number,
): Promise<void> {
  return processCounterEvents(
    {...createDependencies(adminApp), clock: {getNowMs: () => nowMs}},
    counterId,
  );
}
