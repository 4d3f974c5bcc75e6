import fc from 'fast-check';
import {requestSchemas} from '../../lib/Domain/callables';
import {createCrashReport} from '../../lib/Domain/crashReport';

const FRAME_LINE = '    at renderRow (address at index.android.bundle:1:48211)';

/** Builds an error whose stack has the layout that Hermes produces. */
function createError(message: string, frameLines = [FRAME_LINE]): Error {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...frameLines].join('\n');
  return error;
}

test('keeps the class, function names and positions', () => {
  expect(createCrashReport(createError('Sam is not a function'))).toEqual({
    errorClass: 'TypeError',
    frames: ['renderRow@1:48211'],
  });
});

test('drops file paths and native frames', () => {
  const error = createError('', [
    '    at apply (native)',
    '    at anonymous (/var/mobile/Sam/main.jsbundle:12:34)',
  ]);

  expect(createCrashReport(error).frames).toEqual(['anonymous@12:34']);
});

test('drops message lines that look like frames', () => {
  const error = createError('Invalid name\n    at Samantha (home:1:2)');

  expect(createCrashReport(error).frames).toEqual(['renderRow@1:48211']);
});

test('drops a frame whose function name is too long for reportCrash', () => {
  const error = createError('', [`    at ${'f'.repeat(101)} (bundle:1:2)`]);

  expect(createCrashReport(error).frames).toEqual([]);
});

test('reports only the type of a thrown value that is no Error', () => {
  expect(createCrashReport('Sam')).toEqual({errorClass: 'string', frames: []});
});

test('reports an anonymous subclass as Error', () => {
  const error = new (class extends Error {})();

  expect(createCrashReport(error).errorClass).toBe('Error');
});

test('does not depend on the message', () => {
  const message = fc
    .array(fc.oneof(fc.string({unit: 'binary'}), fc.constant(FRAME_LINE)))
    .map(lines => lines.join('\n'));
  fc.assert(
    fc.property(message, text => {
      expect(createCrashReport(createError(text))).toEqual(
        createCrashReport(createError('')),
      );
    }),
    {seed: 1},
  );
});

test('is accepted by reportCrash for any stack', () => {
  const frameLine = fc.oneof(
    fc.constant(FRAME_LINE),
    fc.string().map(name => `    at ${name} (bundle:1:2)`),
  );
  const frameLines = fc.array(frameLine, {maxLength: 200, size: 'max'});
  fc.assert(
    fc.property(frameLines, lines => {
      const report = createCrashReport(createError('', lines));
      expect(requestSchemas.reportCrash.parse(report)).toEqual(report);
    }),
    {seed: 1},
  );
});
