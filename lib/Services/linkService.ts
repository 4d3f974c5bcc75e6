import type {Unsubscribe} from '../Platform/system';
import type {AppContext} from './appContext';

export function startLinkHandling(_context: AppContext): Unsubscribe {
  return () => {};
}
