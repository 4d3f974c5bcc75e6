/** Vector backgrounds as plain path data, shared by the app and the invite page. */
import type {BackgroundName} from '../../../lib/Domain/appearance';
import {createCity, createMountains, createWaves} from './landscapes';
import {createBlossoms, createConfetti, createStars} from './patterns';
import type {Canvas, Layer} from './shapes';

export type {Layer};

const LAYER_FACTORIES: Record<BackgroundName, (canvas: Canvas) => Layer[]> = {
  plain: () => [],
  waves: createWaves,
  mountains: createMountains,
  stars: createStars,
  confetti: createConfetti,
  blossoms: createBlossoms,
  city: createCity,
};

const MIN_UNIT = 40;

/** Returns the layers, bottom first, in the coordinates of a `width` by `height` surface. */
export function createBackgroundLayers(
  name: BackgroundName,
  {width, height}: {width: number; height: number},
): Layer[] {
  const unit = Math.max(MIN_UNIT, Math.min(height, width * 0.66));
  return LAYER_FACTORIES[name]({width, height, unit}).filter(
    ({path}) => path !== '',
  );
}
