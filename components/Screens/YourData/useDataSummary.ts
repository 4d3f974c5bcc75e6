import {useEffect, useState} from 'react';
import {getFailureReason} from '../../../lib/Apis/apiError';
import type {DataSummary} from '../../../lib/Domain/callables';
import {
  callServer,
  type ActionResult,
} from '../../../lib/Services/actionService';
import {useIsOffline} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';

/** `result` is null while loading. A change of connectivity loads it again. */
export function useDataSummary() {
  const context = useAppContext();
  const isOffline = useIsOffline();
  const [result, setResult] = useState<ActionResult<DataSummary> | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    callServer(context, 'getDataSummary', {}).then(
      value => isCurrent && setResult({isOk: true, value}),
      error =>
        isCurrent && setResult({isOk: false, reason: getFailureReason(error)}),
    );
    return () => {
      isCurrent = false;
    };
  }, [context, isOffline, retryCount]);

  function retryLoad() {
    setResult(null);
    setRetryCount(count => count + 1);
  }

  return {result, retryLoad};
}
