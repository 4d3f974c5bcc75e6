import {useEffect} from 'react';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';

/** Returns a shared value that eases from 0 to 1 once, when the component mounts. */
export function useEntranceProgress(durationMs: number) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {duration: durationMs, easing: Easing.out(Easing.cubic)}),
    );
  }, [progress, durationMs]);
  return progress;
}
