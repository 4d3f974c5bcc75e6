import fc from 'fast-check';
import {requestSchemas} from '../../lib/Domain/callables';
import {
  MAX_COUNTER_NAME_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
} from '../../lib/Domain/limits';
import {findNameProblem, normalizeName} from '../../lib/Domain/names';
import {getNameError} from '../../lib/Helpers/nameHelper';

const anyText = fc.oneof(
  fc.string({unit: 'binary', maxLength: 40, size: 'max'}),
  fc.string({unit: 'grapheme', maxLength: 40, size: 'max'}),
);

function findProblem(text: string, maxLength = MAX_DISPLAY_NAME_LENGTH) {
  return findNameProblem(normalizeName(text), maxLength);
}

test('normalizeName trims and composes', () => {
  expect(normalizeName('\u00A0 Zoe\u0308\n')).toBe('Zo\u00EB');
});

test('normalizeName is idempotent', () => {
  fc.assert(
    fc.property(anyText, text => {
      expect(normalizeName(normalizeName(text))).toBe(normalizeName(text));
    }),
    {seed: 1},
  );
});

test.each(['S', '山田 花子', 'محمد', "O'Brien <3", '👩‍👩‍👧', 'می\u200Cخواهم'])(
  'accepts %s',
  name => expect(findProblem(name)).toBeNull(),
);

test.each([
  ['', 'blank'],
  [' \t\u3000', 'blank'],
  ['\u200B\u200D', 'blank'],
  ['\u3164', 'blank'],
  ['\uFE0F', 'blank'],
  ['Sam\nSmith', 'control_character'],
  ['Sam\u0000', 'control_character'],
  ['\u202ESam', 'control_character'],
  ['Sam\uD83D', 'control_character'],
  ['x'.repeat(31), 'too_long'],
])('refuses %j as %s', (text, expected) => {
  expect(findProblem(text)).toBe(expected);
});

test('counts code points, not UTF-16 units', () => {
  expect(findProblem('🎉'.repeat(30))).toBeNull();
});

test('counts after composing', () => {
  expect(findProblem('e\u0301'.repeat(30))).toBeNull();
});

test('accepts 58 letters and a flag as a counter name', () => {
  expect(
    findProblem(`${'a'.repeat(58)}🇯🇵`, MAX_COUNTER_NAME_LENGTH),
  ).toBeNull();
});

test('the form and the server accept the same display names', () => {
  fc.assert(
    fc.property(anyText, displayName => {
      const {success} = requestSchemas.updateDisplayName.safeParse({
        displayName,
      });
      const error = getNameError(displayName, MAX_DISPLAY_NAME_LENGTH);
      expect(success).toBe(error === null);
    }),
    {seed: 1, numRuns: 500},
  );
});
