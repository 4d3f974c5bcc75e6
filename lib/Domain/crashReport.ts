import type {CallableRequest} from './callables';

const MAX_FRAMES = 50;
const CLASS_PATTERN = /^[\w$.]{1,100}$/;
const FRAME_PATTERN = /^\s+at ([\w$.<>?]{1,100}) \(.*:(\d{1,9}):(\d{1,9})\)$/;

function listFrames({stack = '', message}: Error): string[] {
  // The stack starts with the message, whose lines can look like frames.
  return stack
    .split('\n')
    .slice(message.split('\n').length)
    .flatMap(line => {
      const match = FRAME_PATTERN.exec(line);
      return match ? [`${match[1]}@${match[2]}:${match[3]}`] : [];
    })
    .slice(0, MAX_FRAMES);
}

/** Keeps the error's class and stack frames. Messages and file paths can hold personal data. */
export function createCrashReport(
  error: unknown,
): CallableRequest<'reportCrash'> {
  if (!(error instanceof Error)) {
    return {errorClass: typeof error, frames: []};
  }
  const className = error.constructor.name;
  return {
    errorClass: CLASS_PATTERN.test(className) ? className : 'Error',
    frames: listFrames(error),
  };
}
