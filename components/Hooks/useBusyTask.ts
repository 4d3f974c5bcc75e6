import {useState} from 'react';

/** Returns whether a task is running, and the function that runs one. */
export function useBusyTask() {
  const [isBusy, setIsBusy] = useState(false);

  async function runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    setIsBusy(true);
    try {
      return await task();
    } finally {
      setIsBusy(false);
    }
  }

  return [isBusy, runTask] as const;
}
