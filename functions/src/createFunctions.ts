import {MINUTE_MS, SECOND_MS} from '../../lib/Domain/durations';
import {createCallable} from './core/callable';
import type {Dependencies} from './core/dependencies';
import {createScheduledFunction} from './core/schedule';
import {endpoints} from './endpoints';
import {PURGE_DURATION_MS, purgeExpiredData} from './erasure/purgeExpiredData';
import {resumeErasures} from './erasure/resumeErasures';
import {
  createIntegrationFunctions,
  type IntegrationDependencies,
} from './integrations';
import {processDueEvents} from './notifications/processDueEvents';

/** Returns the deployable functions by name. */
export function createFunctions(
  dependencies: Dependencies & IntegrationDependencies,
) {
  const callables = Object.entries(endpoints).map(([name, endpoint]) => {
    // A cold start would delay a tap by seconds.
    const options = name === 'changeCounter' ? {minInstances: 1} : {};
    return [name, createCallable(dependencies, endpoint, options)] as const;
  });
  return {
    ...Object.fromEntries(callables),
    ...createIntegrationFunctions(dependencies),
    processDueEvents: createScheduledFunction(dependencies, processDueEvents, {
      schedule: 'every 1 minutes',
    }),
    resumeErasures: createScheduledFunction(dependencies, resumeErasures, {
      schedule: 'every 1 minutes',
    }),
    purgeExpiredData: createScheduledFunction(dependencies, purgeExpiredData, {
      schedule: 'every 1 hours',
      timeoutSeconds: (PURGE_DURATION_MS + MINUTE_MS) / SECOND_MS,
    }),
  };
}
