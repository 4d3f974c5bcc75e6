import {useStore} from 'zustand';
import type {CounterView} from '../../lib/Stores/counterStore';
import {useAppContext} from './useAppContext';

/** Re-renders only when the selected part of the counter's view changes. */
export function useCounterSelection<Selection>(
  counterId: string,
  select: (view: CounterView | null) => Selection,
): Selection {
  const {counters} = useAppContext().stores;
  return useStore(counters.getViewStore(counterId), select);
}
