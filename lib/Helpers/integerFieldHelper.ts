import {parseInteger, type IntegerProblem} from '../Domain/integerInput';
import {MAX_VALUE} from '../Domain/limits';
import {clampValue, type Bounds} from '../Domain/upDown';
import type {LocaleSettings} from '../Platform/system';
import {formatNumber} from './numberHelper';

export type IntegerFieldResult =
  {value: number; error?: undefined} | {value?: undefined; error: string};

const NO_BOUNDS: Bounds = {min: null, max: null};

const PROBLEM_MESSAGES: Record<IntegerProblem, string> = {
  blank: 'Enter a number',
  fraction: 'Use a whole number, without decimals',
  ambiguous: 'That could mean two numbers. Leave out the dots and commas',
  not_a_number: 'Use digits only, like 25',
  too_large: `That's too big. Use up to ${String(MAX_VALUE).length} digits`,
};

/** `from 0 to 200`, `0 or more`, `200 or less`; null without bounds. */
export function describeBounds(
  {min, max}: Bounds,
  locale: LocaleSettings,
): string | null {
  if (min !== null && max !== null) {
    return `from ${formatNumber(min, locale)} to ${formatNumber(max, locale)}`;
  }
  if (min !== null) {
    return `${formatNumber(min, locale)} or more`;
  }
  return max === null ? null : `${formatNumber(max, locale)} or less`;
}

/** Parses the text of an IntegerField, or returns the message to show beside it. */
export function readIntegerField(
  text: string,
  locale: LocaleSettings,
  bounds: Bounds = NO_BOUNDS,
): IntegerFieldResult {
  const {value, problem} = parseInteger(text, locale.languageTag);
  if (problem) {
    return {error: PROBLEM_MESSAGES[problem]};
  }
  return clampValue(value, bounds) === value
    ? {value}
    : {error: `Must be ${describeBounds(bounds, locale)}`};
}
