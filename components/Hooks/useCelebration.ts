import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {useAppContext} from './useAppContext';

/**
 * Plays the success haptic once per `celebrationId` and counter, when the
 * screen is first in view. Returns that ID from then on, as the key of a Confetti.
 */
export function useCelebration(
  counterId: string,
  celebrationId: string | null,
): string | null {
  const {stores, services} = useAppContext();
  const isFocused = useIsFocused();
  const isForeground = useStore(stores.system, state => state.isForeground);
  const [playedId, setPlayedId] = useState<string | null>(null);

  useEffect(() => {
    const {celebrationIds} = stores.preferences.getState();
    const isDue =
      celebrationId !== null && celebrationIds[counterId] !== celebrationId;
    if (isDue && isFocused && isForeground) {
      stores.preferences.setState({
        celebrationIds: {...celebrationIds, [counterId]: celebrationId},
      });
      services.haptics.playHaptic('success');
      setPlayedId(celebrationId);
    }
  }, [stores, services, counterId, celebrationId, isFocused, isForeground]);

  return playedId === celebrationId ? playedId : null;
}
