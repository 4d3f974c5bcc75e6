/** Runs `task` after every earlier task has settled. */
export type TaskQueue = (task: () => Promise<void>) => Promise<void>;

/** A failed task goes to `onError` and does not stop later ones. */
export function createTaskQueue(onError: (error: unknown) => void): TaskQueue {
  let lastTask = Promise.resolve();
  return task => {
    lastTask = lastTask.then(task).catch(onError);
    return lastTask;
  };
}
