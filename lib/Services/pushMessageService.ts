import type {Unsubscribe} from '../Platform/system';
import type {AppContext} from './appContext';

export function startPushMessages(_context: AppContext): Unsubscribe {
  return () => {};
}
