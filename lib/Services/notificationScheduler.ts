import type {Unsubscribe} from '../Platform/system';
import type {AppContext} from './appContext';

export function startNotificationScheduler(_context: AppContext): Unsubscribe {
  return () => {};
}
