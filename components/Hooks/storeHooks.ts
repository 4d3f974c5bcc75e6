/** Selectors that many screens share. Read any other state with `useStore(context.stores.x, selector)`. */
import {useStore} from 'zustand';
import type {Group} from '../../lib/Domain/documents';
import type {LocaleSettings} from '../../lib/Platform/system';
import {selectIsPro} from '../../lib/Stores/accountStore';
import type {CounterEntry, CounterView} from '../../lib/Stores/counterStore';
import {selectIsOnline} from '../../lib/Stores/systemStore';
import {useAppContext} from './useAppContext';

/** Re-renders on every tap. Null while the counter is loading and once it is removed. */
export function useCounterView(counterId: string): CounterView | null {
  return useStore(useAppContext().stores.counters.getViewStore(counterId));
}

/** Does not re-render on taps. */
export function useCounterEntries(): CounterEntry[] {
  return useStore(useAppContext().stores.counters.list, state => state.entries);
}

/** True once the server has confirmed that this device is no member of the counter. */
export function useIsCounterRemoved(counterId: string): boolean {
  return useStore(
    useAppContext().stores.counters.list,
    ({memberCounterIds}) =>
      memberCounterIds !== null && !memberCounterIds.includes(counterId),
  );
}

export function useLocale(): LocaleSettings {
  return useStore(useAppContext().stores.system, state => state.locale);
}

export function useGroups(): Group[] {
  return useStore(useAppContext().stores.account, state => state.groups);
}

export function useDeviceId(): string | null {
  return useStore(useAppContext().stores.identity, state => state.deviceId);
}

export function useIsPro(): boolean {
  return useStore(useAppContext().stores.account, selectIsPro);
}

export function useIsOffline(): boolean {
  const {stores} = useAppContext();
  const isOnline = useStore(stores.system, selectIsOnline);
  const isUnreachable = useStore(
    stores.session,
    state => state.status === 'unreachable',
  );
  return !isOnline || isUnreachable;
}

export function useIsSignedIn(): boolean {
  return useStore(
    useAppContext().stores.session,
    state => state.status === 'signed_in',
  );
}

/** Like `useCounterView`, without the value, so that it does not re-render on taps. */
export function useCounterEntry(counterId: string): CounterEntry | undefined {
  return useStore(useAppContext().stores.counters.list, ({entries}) =>
    entries.find(({counter}) => counter.id === counterId),
  );
}
