import type {UpDownSettings} from './counter';
import {MAX_VALUE} from './limits';

export type Bounds = Pick<UpDownSettings, 'min' | 'max'>;

export function clampValue(value: number, {min, max}: Bounds): number {
  return Math.min(Math.max(value, min ?? -MAX_VALUE), max ?? MAX_VALUE);
}

export function applyDelta(
  value: number,
  delta: number,
  bounds: Bounds,
): {value: number; isClamped: boolean} {
  const newValue = clampValue(value + delta, bounds);
  return {value: newValue, isClamped: newValue !== value + delta};
}

type Goal = Pick<UpDownSettings, 'startValue' | 'target'>;

/** A `target` below `startValue` is reached by counting down. */
export function hasReachedTarget(
  value: number,
  {startValue, target}: Goal,
): boolean {
  if (target === null) {
    return false;
  }
  return target >= startValue ? value >= target : value <= target;
}

/** Returns the fraction, 0 to 1, of the distance from `startValue` to `target`. */
export function getTargetProgress(value: number, goal: Goal): number {
  if (hasReachedTarget(value, goal)) {
    return 1;
  }
  const {startValue, target} = goal;
  if (target === null || target === startValue) {
    return 0;
  }
  return Math.max(0, (value - startValue) / (target - startValue));
}
