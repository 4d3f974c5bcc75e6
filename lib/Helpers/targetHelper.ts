import type {UpDownSettings} from '../Domain/counter';
import {hasReachedTarget} from '../Domain/upDown';
import type {LocaleSettings} from '../Platform/system';
import {formatNumber} from './numberHelper';

/** `of 200 · 52 to go`, `down to 0 · 3 to go`, `Target of 200 reached`; null without a target. */
export function describeTargetProgress(
  value: number,
  settings: Pick<UpDownSettings, 'startValue' | 'target'>,
  locale: LocaleSettings,
): string | null {
  const {startValue, target} = settings;
  if (target === null) {
    return null;
  }
  const targetText = formatNumber(target, locale);
  if (hasReachedTarget(value, settings)) {
    return `Target of ${targetText} reached`;
  }
  const preposition = target < startValue ? 'down to' : 'of';
  const distance = formatNumber(Math.abs(target - value), locale);
  return `${preposition} ${targetText} · ${distance} to go`;
}
