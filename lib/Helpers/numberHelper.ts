import type {LocaleSettings} from '../Platform/system';

type NumberLocale = Pick<LocaleSettings, 'languageTag'>;

// Constructing an Intl formatter crosses into native code on Hermes.
const formatterCache = new Map<string, Intl.NumberFormat>();

/** Uses the locale's digits and grouping, and a true minus sign: `−1,204`. */
export function formatNumber(
  value: number,
  {languageTag}: NumberLocale,
): string {
  const formatter =
    formatterCache.get(languageTag) ?? new Intl.NumberFormat(languageTag);
  formatterCache.set(languageTag, formatter);
  return formatter.format(value === 0 ? 0 : value).replace('-', '−');
}

/** `+162`, `−14`, `0` */
export function formatSignedNumber(
  value: number,
  locale: NumberLocale,
): string {
  return `${value > 0 ? '+' : ''}${formatNumber(value, locale)}`;
}

export function pluralizeNoun(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return Math.abs(count) === 1 ? singular : plural;
}

/** `1 day`, `1,204 days` */
export function formatCount(
  count: number,
  singular: string,
  locale: NumberLocale,
  plural?: string,
): string {
  return `${formatNumber(count, locale)} ${pluralizeNoun(count, singular, plural)}`;
}
