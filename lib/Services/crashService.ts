import type {ErrorUtils} from 'react-native';
import {SECOND_MS} from '../Domain/durations';
import type {CrashReporter} from '../Platform/crashReporter';

/** React Native's handler ends the process on a fatal error, which would cancel the request. */
export const FATAL_REPORT_DELAY_MS = 2 * SECOND_MS;

/** Reports errors that no error boundary catches, then passes them to the previous handler. */
export function reportUncaughtErrors(
  errorUtils: ErrorUtils,
  crashReporter: CrashReporter,
): void {
  const handleError = errorUtils.getGlobalHandler();
  errorUtils.setGlobalHandler((error, isFatal) => {
    crashReporter.reportError(error);
    if (isFatal) {
      setTimeout(() => handleError(error, isFatal), FATAL_REPORT_DELAY_MS);
    } else {
      handleError(error, isFatal);
    }
  });
}
