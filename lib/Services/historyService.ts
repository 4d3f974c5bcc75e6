import {getHistoryStart} from '../Domain/historyWindow';
import type {AppContext} from './appContext';

/** Returns the earliest activity `at` that this device's tier may query now. */
export function getReadableHistoryStart({stores, ticker}: AppContext): number {
  const isPro = stores.account.getState().device?.isPro ?? false;
  return getHistoryStart(isPro, ticker.getNowMs());
}
