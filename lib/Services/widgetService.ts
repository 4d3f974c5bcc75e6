import type {Unsubscribe} from '../Platform/system';
import type {AppContext} from './appContext';

export function startWidgetSync(_context: AppContext): Unsubscribe {
  return () => {};
}
