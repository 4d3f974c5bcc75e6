import type {Unsubscribe} from '../Platform/system';

/** The one timer behind every ticking number. */
export interface Ticker {
  /** The phone's time corrected by the server's clock offset. */
  getNowMs(): number;
  /** Calls `listener` at least at every multiple of `intervalMs`. */
  subscribe(intervalMs: number, listener: () => void): Unsubscribe;
  /** Starts or stops the timer. Starting notifies the listeners at once. */
  setRunning(isRunning: boolean): void;
}

export function createTicker(getNowMs: () => number): Ticker {
  const intervals = new Map<() => void, number>();
  let isRunning = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick() {
    clearTimeout(timer);
    if (isRunning && intervals.size > 0) {
      const intervalMs = Math.min(...intervals.values());
      timer = setTimeout(runTick, intervalMs - (getNowMs() % intervalMs));
    }
  }

  function runTick() {
    [...intervals.keys()].forEach(listener => listener());
    scheduleTick();
  }

  return {
    getNowMs,

    subscribe(intervalMs, listener) {
      intervals.set(listener, intervalMs);
      scheduleTick();
      return () => {
        intervals.delete(listener);
        scheduleTick();
      };
    },

    setRunning(nextIsRunning) {
      isRunning = nextIsRunning;
      if (isRunning) {
        runTick();
      } else {
        clearTimeout(timer);
      }
    },
  };
}
