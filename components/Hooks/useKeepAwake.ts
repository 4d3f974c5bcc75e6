import {useEffect} from 'react';
import {useAppContext} from './useAppContext';

/** Keeps the screen on while the calling component is mounted. */
export function useKeepAwake(): void {
  const {keepAwake} = useAppContext().services;
  useEffect(() => {
    keepAwake.setKeepAwake(true);
    return () => keepAwake.setKeepAwake(false);
  }, [keepAwake]);
}
