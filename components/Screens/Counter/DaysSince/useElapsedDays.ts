import {getElapsedDays} from '../../../../lib/Domain/daysSince';
import {useLocale} from '../../../Hooks/storeHooks';
import {useNow} from '../../../Hooks/useNow';

/** Advances at midnight in the phone's zone. */
export function useElapsedDays(startAt: string): number {
  return getElapsedDays(startAt, useNow(), useLocale().timeZone);
}
