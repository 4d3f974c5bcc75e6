import {useEffect, useRef, useState} from 'react';
import {useIsOffline, useIsSignedIn} from '../../../Hooks/storeHooks';

interface Loaded<Totals> {
  fetchTotals(): Promise<Totals>;
  totals: Totals;
  requestIndex: number;
}

export interface TotalsState<Totals> {
  /** The last result of the current `fetchTotals`; it stays during a refresh. */
  totals: Totals | null;
  status: 'pending' | 'offline' | 'failed';
  retryFetch(): void;
}

/** Runs the memoized `fetchTotals` while online, and again whenever `version` changes. */
export function useTotals<Totals>(
  fetchTotals: () => Promise<Totals>,
  version: number | undefined,
): TotalsState<Totals> {
  const isOffline = useIsOffline();
  const canFetch = useIsSignedIn() && !isOffline;
  const [loaded, setLoaded] = useState<Loaded<Totals>>();
  const [isFailed, setIsFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const requestCount = useRef(0);

  useEffect(() => {
    if (!canFetch) {
      return;
    }
    const requestIndex = ++requestCount.current;
    setIsFailed(false);
    fetchTotals().then(
      // On a slow connection every response arrives after the next request, and must still show.
      totals =>
        setLoaded(previous =>
          previous && previous.requestIndex > requestIndex
            ? previous
            : {fetchTotals, totals, requestIndex},
        ),
      () => requestIndex === requestCount.current && setIsFailed(true),
    );
  }, [fetchTotals, version, canFetch, retryCount]);

  const onlineStatus = isFailed ? 'failed' : 'pending';
  return {
    totals: loaded?.fetchTotals === fetchTotals ? loaded.totals : null,
    status: isOffline ? 'offline' : onlineStatus,
    retryFetch: () => setRetryCount(count => count + 1),
  };
}
