import {createCrashReport} from '../Domain/crashReport';
import type {CrashReporter} from '../Platform/crashReporter';
import type {CallFunction} from './callableApi';

export function createCrashReporter(callFunction: CallFunction): CrashReporter {
  return {
    reportError(error) {
      // A failed report is dropped, since reporting that failure would recurse.
      callFunction('reportCrash', createCrashReport(error)).catch(() => {});
    },
  };
}
