import {z} from 'zod';

const MAX_FRAMES = 50;
const CLASS_PATTERN = /^[\w$.]{1,100}$/;
/** `functionName@line:column` */
const FRAME_PATTERN = /^[\w$.<>?]{0,100}@\d{1,9}:\d{1,9}$/;
const STACK_LINE_PATTERN = /^\s+at (\S+) \(.*:(\d+:\d+)\)$/;

export const crashReportSchema = z.object({
  errorClass: z.string().regex(CLASS_PATTERN),
  frames: z.array(z.string().regex(FRAME_PATTERN)).max(MAX_FRAMES),
});

function listFrames({stack = '', message}: Error): string[] {
  // The stack starts with the message, whose lines can look like frames.
  return stack
    .split('\n')
    .slice(message.split('\n').length)
    .flatMap(line => {
      const match = STACK_LINE_PATTERN.exec(line);
      return match ? [`${match[1]}@${match[2]}`] : [];
    })
    .filter(frame => FRAME_PATTERN.test(frame))
    .slice(0, MAX_FRAMES);
}

/** Keeps the error's class and stack frames. Messages and file paths can hold personal data. */
export function createCrashReport(
  error: unknown,
): z.infer<typeof crashReportSchema> {
  if (!(error instanceof Error)) {
    return {errorClass: typeof error, frames: []};
  }
  const className = error.constructor.name;
  return {
    errorClass: CLASS_PATTERN.test(className) ? className : 'Error',
    frames: listFrames(error),
  };
}
