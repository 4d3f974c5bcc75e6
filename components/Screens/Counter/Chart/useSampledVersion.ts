import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useAppContext} from '../../../Hooks/useAppContext';

const SAMPLE_INTERVAL_MS = 3000;

/** Returns the counter's confirmed version, updated at most once per interval and only on the focused screen. */
export function useSampledVersion(counterId: string): number | undefined {
  const {counters} = useAppContext().stores;
  const getVersion = useCallback(
    () => counters.getRecord(counterId)?.counter.version,
    [counters, counterId],
  );
  const [version, setVersion] = useState(getVersion);
  useFocusEffect(
    useCallback(() => {
      setVersion(getVersion());
      const timer = setInterval(
        () => setVersion(getVersion()),
        SAMPLE_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }, [getVersion]),
  );
  return version;
}
