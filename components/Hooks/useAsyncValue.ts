import {useCallback, useEffect, useState} from 'react';
import {getFailureReason} from '../../lib/Apis/apiError';
import type {ActionResult} from '../../lib/Services/actionService';
import {useIsOffline, useIsSignedIn} from './storeHooks';

/**
 * Runs `loadValue`, which must be memoized. `result` is null while it runs.
 * A failed load repeats by itself when the phone reconnects or signs in.
 */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>) {
  const [result, setResult] = useState<ActionResult<Value> | null>(null);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const reloadValue = useCallback(
    () => setAttemptIndex(index => index + 1),
    [],
  );

  const isOffline = useIsOffline();
  const isReady = useIsSignedIn() && !isOffline;
  const [wasReady, setWasReady] = useState(isReady);
  if (isReady !== wasReady) {
    setWasReady(isReady);
    if (isReady && result?.isOk === false) {
      reloadValue();
    }
  }

  useEffect(() => {
    let isCurrent = true;
    setResult(null);
    loadValue().then(
      value => isCurrent && setResult({isOk: true, value}),
      error =>
        isCurrent && setResult({isOk: false, reason: getFailureReason(error)}),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, attemptIndex]);

  return {result, reloadValue};
}
