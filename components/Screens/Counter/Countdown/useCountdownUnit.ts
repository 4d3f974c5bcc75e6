import {useStore} from 'zustand';
import type {CountdownUnit} from '../../../../lib/Stores/preferenceStore';
import {useAppContext} from '../../../Hooks/useAppContext';

export function useCountdownUnit(counterId: string): CountdownUnit {
  return useStore(
    useAppContext().stores.preferences,
    state => state.countdownUnits[counterId] ?? 'days',
  );
}
