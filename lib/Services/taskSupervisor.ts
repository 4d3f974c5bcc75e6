import {shallow} from 'zustand/vanilla/shallow';
import type {Unsubscribe} from '../Platform/system';
import {combineSubscriptions} from './subscriptions';

interface ObservableStore {
  subscribe(listener: () => void): Unsubscribe;
}

/**
 * Runs `startTask` while `selectInput` returns an input, and restarts it when a
 * change in `stores` makes that input differ by shallow comparison.
 */
export function superviseTask<Input>(
  stores: ObservableStore[],
  selectInput: () => Input | null,
  startTask: (input: Input) => Unsubscribe,
): Unsubscribe {
  let runningInput: Input | null = null;
  let stopTask: Unsubscribe | null = null;

  function updateTask() {
    const input = selectInput();
    if (!shallow(input, runningInput)) {
      runningInput = input;
      stopTask?.();
      stopTask = input === null ? null : startTask(input);
    }
  }

  updateTask();
  return combineSubscriptions([
    ...stores.map(store => store.subscribe(updateTask)),
    () => stopTask?.(),
  ]);
}
