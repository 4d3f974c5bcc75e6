import fc from 'fast-check';
import {
  createRecoveryCode,
  findRecoveryCodeProblem,
  formatRecoveryCode,
  parseRecoveryCode,
} from '../../lib/Domain/recoveryCode';
import {getRecoveryCodeError} from '../../lib/Helpers/recoveryCodeHelper';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE = '01ABCDEFGHJKMNPQRSTVWXYZ11';
const FORMATTED_CODE = '01AB-CDEF-GHJK-MNPQ-RSTV-WXYZ11';

const anyCode = fc.string({
  unit: fc.constantFrom(...ALPHABET),
  minLength: 26,
  maxLength: 26,
});

describe('createRecoveryCode', () => {
  const codes = Array.from({length: 200}, createRecoveryCode);

  test('returns distinct codes that parse to themselves', () => {
    expect(new Set(codes.map(parseRecoveryCode))).toEqual(new Set(codes));
    expect(new Set(codes).size).toBe(codes.length);
  });

  test('uses the whole Crockford alphabet', () => {
    expect([...new Set(codes.join(''))].sort().join('')).toBe(ALPHABET);
  });
});

test('formatRecoveryCode groups the characters', () => {
  expect(formatRecoveryCode(CODE)).toBe(FORMATTED_CODE);
});

describe('parseRecoveryCode', () => {
  test.each([
    ['lower case', FORMATTED_CODE.toLowerCase()],
    ['O for 0, and I and L for 1', 'OIAB-CDEF-GHJK-MNPQ-RSTV-WXYZlL'],
    ['spaces and line breaks', ' 01AB CDEF GHJK\nMNPQ RSTV WXYZ11\n'],
    ['dashes from a keyboard', '01AB–CDEF—GHJK−MNPQ‑RSTV-WXYZ11'],
    ['full-width characters', '０１ＡＢ-CDEF-GHJK-MNPQ-RSTV-WXYZ11'],
    ['invisible characters', `\u200E${CODE}\u200B`],
    ['surrounding text', `My code: “${FORMATTED_CODE}”, keep it safe.`],
  ])('accepts %s', (_title, text) => {
    expect(parseRecoveryCode(text)).toBe(CODE);
  });

  test.each(['', CODE.slice(1), `${CODE}0`, `${FORMATTED_CODE}0`])(
    'refuses the wrong length in %j',
    text => expect(parseRecoveryCode(text)).toBeNull(),
  );

  test('reads any code back from its formatted form', () => {
    fc.assert(
      fc.property(anyCode, code => {
        expect(parseRecoveryCode(formatRecoveryCode(code))).toBe(code);
      }),
      {seed: 1},
    );
  });

  test('gives any text either a code or a field error', () => {
    const anyText = fc.oneof(
      anyCode,
      fc.string({unit: 'binary', maxLength: 2000, size: 'max'}),
      fc.tuple(anyCode, fc.string()).map(parts => parts.join('')),
    );
    fc.assert(
      fc.property(anyText, text => {
        const isCode = parseRecoveryCode(text) !== null;
        expect(getRecoveryCodeError(text) === null).toBe(isCode);
      }),
      {seed: 1},
    );
  });
});

test.each(['U', '🎉'])(
  'findRecoveryCodeProblem names the character %s',
  character => {
    expect(findRecoveryCodeProblem(`01${character}`)).toEqual({
      kind: 'invalid_character',
      character,
    });
  },
);
