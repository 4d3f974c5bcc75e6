/** Counts the document reads and writes of every Admin SDK client in this process. */
import {
  Firestore,
  Query,
  WriteBatch,
  type QuerySnapshot,
} from 'firebase-admin/firestore';

export interface FirestoreUsage {
  readCount: number;
  writeCount: number;
}

/** Passes each result of `target[name]` to `listener`. Returns the function that restores the method. */
function observeResults<Name extends string, Result>(
  target: Record<NoInfer<Name>, (...args: never[]) => Promise<Result>>,
  name: Name,
  listener: (result: Result) => void,
): () => void {
  const method = target[name];
  target[name] = async function (this: unknown, ...args) {
    const result = await method.apply(this, args);
    listener(result);
    return result;
  };
  return () => (target[name] = method);
}

/** A missing document and an empty query each count as one read. Aggregations are not counted. */
export async function countFirestoreUsage(
  action: () => Promise<unknown>,
): Promise<FirestoreUsage> {
  const usage = {readCount: 0, writeCount: 0};
  const restoreCallbacks = [
    observeResults(Firestore.prototype, 'getAll', (snapshots: unknown[]) => {
      usage.readCount += snapshots.length;
    }),
    observeResults(Query.prototype, 'get', ({size}: QuerySnapshot) => {
      usage.readCount += Math.max(1, size);
    }),
    observeResults(WriteBatch.prototype, 'commit', (results: unknown[]) => {
      usage.writeCount += results.length;
    }),
  ];
  try {
    await action();
  } finally {
    restoreCallbacks.forEach(restoreMethod => restoreMethod());
  }
  return usage;
}
