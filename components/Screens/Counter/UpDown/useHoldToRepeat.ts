import {useCallback, useEffect, useRef} from 'react';

const HOLD_DELAY_MS = 450;
const REPEAT_INTERVAL_MS = 110;

/** Returns Pressable props that run `action` on a press, and repeatedly during a hold until it returns false. */
export function useHoldToRepeat(action: () => boolean) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const stopRepeating = useCallback(() => clearTimeout(timer.current), []);
  useEffect(() => stopRepeating, [stopRepeating]);

  function repeatAction() {
    if (action()) {
      timer.current = setTimeout(repeatAction, REPEAT_INTERVAL_MS);
    }
  }

  return {
    delayLongPress: HOLD_DELAY_MS,
    onPress: action,
    onLongPress: repeatAction,
    onPressOut: stopRepeating,
  };
}
