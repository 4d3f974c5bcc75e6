import type {BackgroundName} from '../../../lib/Domain/appearance';
import type {Size} from '../useLayoutSize';

export interface Layer {
  path: string;
  fill: string;
  opacity: number;
}

export function createBackgroundLayers(
  _name: BackgroundName,
  _size: Size,
): Layer[] {
  return [];
}
