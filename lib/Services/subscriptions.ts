import type {StoreApi} from 'zustand/vanilla';
import type {Unsubscribe} from '../Platform/system';

export function combineSubscriptions(
  subscriptions: Unsubscribe[],
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

/** Calls `listener` whenever the selected value changes. */
export function subscribeToSelection<State, Selection>(
  store: StoreApi<State>,
  select: (state: State) => Selection,
  listener: (selection: Selection) => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (select(state) !== select(previousState)) {
      listener(select(state));
    }
  });
}

/** Resolves to whether `predicate` held before `timeoutMs` elapsed or `signal` aborted. */
export function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State, previousState: State) => boolean,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<boolean> {
  if (signal?.aborted || predicate(store.getState(), store.getState())) {
    return Promise.resolve(!signal?.aborted);
  }
  return new Promise(resolve => {
    const timer = setTimeout(cancelWait, timeoutMs);
    const unsubscribe = store.subscribe(
      (state, previousState) =>
        predicate(state, previousState) && endWait(true),
    );
    signal?.addEventListener('abort', cancelWait);

    function cancelWait() {
      endWait(false);
    }

    function endWait(isSatisfied: boolean) {
      clearTimeout(timer);
      unsubscribe();
      signal?.removeEventListener('abort', cancelWait);
      resolve(isSatisfied);
    }
  });
}
