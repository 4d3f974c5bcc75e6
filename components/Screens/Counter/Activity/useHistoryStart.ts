import {
  getHistoryStart,
  HISTORY_START_INTERVAL_MS,
} from '../../../../lib/Domain/historyWindow';
import {useIsPro} from '../../../Hooks/storeHooks';
import {useNow} from '../../../Hooks/useNow';

/** Returns the earliest activity `at` that this device may query. */
export function useHistoryStart(): number {
  return getHistoryStart(useIsPro(), useNow(HISTORY_START_INTERVAL_MS));
}
