import fc from 'fast-check';
import {parseInteger} from '../../lib/Domain/integerInput';
import {MAX_VALUE} from '../../lib/Domain/limits';

const LANGUAGE_TAGS = [
  'en-US',
  'de-DE',
  'de-CH',
  'fr-FR',
  'sv-SE',
  'en-IN',
  'ar-EG',
  'fa-IR',
  'bn-BD',
  'he-IL',
];
const PROPERTY_OPTIONS = {seed: 1, numRuns: 1000};
const languageTags = fc.constantFrom(...LANGUAGE_TAGS);

test.each([
  [' 42 ', 'en-US', 42],
  ['+7', 'en-US', 7],
  ['− 7', 'en-US', -7],
  ['-0', 'en-US', 0],
  ['007', 'en-US', 7],
  ['1,200', 'en-US', 1200],
  ['1.200', 'de-DE', 1200],
  ['1 200 000', 'fr-FR', 1_200_000],
  ['12,34,567', 'en-IN', 1_234_567],
  ['１２', 'ja-JP', 12],
  ['٤٢', 'ar-EG', 42],
  ['-999,999,999,999', 'en-US', -MAX_VALUE],
])('parses "%s" in %s as %d', (text, languageTag, expectedValue) => {
  expect(parseInteger(text, languageTag)).toEqual({value: expectedValue});
});

test.each([
  ['  ', 'en-US', 'blank'],
  ['1.5', 'en-US', 'fraction'],
  ['1,5', 'de-DE', 'fraction'],
  ['1.200', 'en-US', 'ambiguous'],
  ['1,200', 'de-DE', 'ambiguous'],
  ['1 2', 'en-US', 'ambiguous'],
  ['-', 'en-US', 'not_a_number'],
  ['--5', 'en-US', 'not_a_number'],
  ['1e3', 'en-US', 'not_a_number'],
  ['10²', 'en-US', 'not_a_number'],
  ['1½', 'en-US', 'not_a_number'],
  ['1000000000000', 'en-US', 'too_large'],
  ['744644464643377976767', 'en-US', 'too_large'],
])('refuses "%s" in %s as %s', (text, languageTag, expectedProblem) => {
  expect(parseInteger(text, languageTag)).toEqual({problem: expectedProblem});
});

test('parses every value as its locale formats it', () => {
  const values = fc.integer({min: -MAX_VALUE, max: MAX_VALUE});
  fc.assert(
    fc.property(values, languageTags, (value, languageTag) => {
      const text = new Intl.NumberFormat(languageTag).format(value);
      expect(parseInteger(text, languageTag)).toEqual({value});
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns a problem or an integer within MAX_VALUE for any text', () => {
  const texts = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string({unit: fc.constantFrom(..."0123456789 .,'-+e"), maxLength: 400}),
  );
  fc.assert(
    fc.property(texts, languageTags, (text, languageTag) => {
      const {value, problem} = parseInteger(text, languageTag);
      return problem
        ? value === undefined
        : Number.isInteger(value) && Math.abs(value) <= MAX_VALUE;
    }),
    PROPERTY_OPTIONS,
  );
});
