import {onSchedule, type ScheduleOptions} from 'firebase-functions/scheduler';
import type {Dependencies} from './dependencies';
import {logError} from './logging';

/** Runs can overlap or repeat, so `job` must be idempotent. */
export function createScheduledFunction<Extra>(
  dependencies: Dependencies & Extra,
  job: (dependencies: Dependencies & Extra) => Promise<void>,
  options: ScheduleOptions,
) {
  return onSchedule(options, async () => {
    try {
      await job(dependencies);
    } catch (error) {
      logError(dependencies.logger, 'scheduled_job_failed', error);
      throw new Error('scheduled job failed; see scheduled_job_failed');
    }
  });
}
