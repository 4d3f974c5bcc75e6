import {getHistoryStart} from '../Domain/historyWindow';
import {selectIsPro} from '../Stores/accountStore';
import type {AppContext} from './appContext';

/** Returns the earliest activity `at` that this device's tier may query now. */
export function getReadableHistoryStart({stores, ticker}: AppContext): number {
  const isPro = selectIsPro(stores.account.getState());
  return getHistoryStart(isPro, ticker.getNowMs());
}
