import {MAX_VALUE} from './limits';

export type IntegerProblem =
  'blank' | 'fraction' | 'ambiguous' | 'not_a_number' | 'too_large';

export type IntegerResult =
  | {value: number; problem?: undefined}
  | {value?: undefined; problem: IntegerProblem};

/** Code points of the digit zero in the scripts that phone keypads produce. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0xf20, 0x1040, 0x17e0,
];
const GROUPED_PATTERN = /^[1-9]\d{0,2}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    candidate => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

// NFKC is applied to full-width characters only, since it would read `10²` as 102.
function normalizeNumberText(text: string): string {
  return Array.from(text, convertDigit)
    .join('')
    .replace(/[\uFF01-\uFF5E]/g, character => character.normalize('NFKC'))
    .replace(/[\u061C\u200E\u200F]/g, '')
    .replace(/[\u2212\u2013\u2014]/g, '-')
    .replace(/\u066B/g, '.')
    .replace(/\u066C/g, ',')
    .trim();
}

function findDigitsProblem(
  digits: string,
  languageTag: string,
): IntegerProblem | null {
  if (/[^\d\s.,'’]/.test(digits) || !/\d/.test(digits)) {
    return 'not_a_number';
  }
  const usesDecimalComma = normalizeNumberText(
    new Intl.NumberFormat(languageTag).format(1.5),
  ).includes(',');
  const groupSeparators = usesDecimalComma ? /[\s.'’]/g : /[\s,'’]/g;
  const marked = digits.replace(groupSeparators, '_');
  if (/^\d+$/.test(marked) || GROUPED_PATTERN.test(marked)) {
    return null;
  }
  const isGroupedInAnotherLocale = GROUPED_PATTERN.test(
    marked.replace(/[.,]/g, '_'),
  );
  const endsInDecimals = /[.,]\d+$/.test(digits);
  return endsInDecimals && !isGroupedInAnotherLocale ? 'fraction' : 'ambiguous';
}

/** Parses a whole number typed with the sign, digits and grouping of `languageTag`. */
export function parseInteger(text: string, languageTag: string): IntegerResult {
  const normalized = normalizeNumberText(text);
  if (normalized === '') {
    return {problem: 'blank'};
  }
  const digits = normalized.replace(/^[+-]\s*/, '');
  const problem = findDigitsProblem(digits, languageTag);
  if (problem) {
    return {problem};
  }
  const magnitude = Number(digits.replace(/\D/g, ''));
  if (magnitude > MAX_VALUE) {
    return {problem: 'too_large'};
  }
  const isNegative = normalized.startsWith('-') && magnitude > 0;
  return {value: isNegative ? -magnitude : magnitude};
}
