import type {Unsubscribe} from '../Platform/system';
import type {AppContext} from './appContext';

export function startPurchaseRecovery(_context: AppContext): Unsubscribe {
  return () => {};
}
