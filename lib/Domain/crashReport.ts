import type {CallableRequest} from './callables';

const MAX_FRAMES = 50;
const FRAME_PATTERN = /^\s+at ([\w$.<>?]{1,100}) \(.*:(\d{1,9}):(\d{1,9})\)$/;

/** Keeps the error's class and stack frames. Messages and file paths can hold personal data. */
export function createCrashReport(
  error: unknown,
): CallableRequest<'reportCrash'> {
  if (!(error instanceof Error)) {
    return {errorClass: typeof error, frames: []};
  }
  const frames = (error.stack ?? '')
    .split('\n')
    .slice(error.message.split('\n').length)
    .flatMap(line => {
      const match = FRAME_PATTERN.exec(line);
      return match ? [`${match[1]}@${match[2]}:${match[3]}`] : [];
    });
  return {
    errorClass: error.constructor.name || 'Error',
    frames: frames.slice(0, MAX_FRAMES),
  };
}
