/** Paged writes to every document of a query, which can be interrupted and resumed. */
import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import type {Clock} from './dependencies';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from './optimisticTransaction';

export const PAGE_SIZE = 500;

export interface Deadline {
  hasPassed(): boolean;
}

const NO_DEADLINE: Deadline = {hasPassed: () => false};

export function createDeadline(clock: Clock, durationMs: number): Deadline {
  const deadlineMs = clock.getNowMs() + durationMs;
  return {hasPassed: () => clock.getNowMs() >= deadlineMs};
}

/**
 * Calls `write` for each match, which must stop matching `query` as a result.
 * Returns false if `deadline` passed before the last page.
 */
export async function drainQuery<Data>(
  query: Query<Data>,
  deadline: Deadline,
  write: (
    transaction: OptimisticTransaction,
    snapshot: QueryDocumentSnapshot<Data>,
  ) => void,
): Promise<boolean> {
  let pageQuery = query.limit(PAGE_SIZE);
  while (!deadline.hasPassed()) {
    const page = await runOptimisticTransaction(
      query.firestore,
      async transaction => {
        const snapshots = await transaction.runQuery(pageQuery);
        snapshots.forEach(snapshot => write(transaction, snapshot));
        return snapshots;
      },
    );
    if (page.length < PAGE_SIZE) {
      return true;
    }
    // Without a cursor, Firestore scans the index entries of earlier pages again.
    pageQuery = pageQuery.startAfter(page.at(-1));
  }
  return false;
}

/** Deletes the matches of each query in turn. Returns false if `deadline` passed first. */
export async function deleteMatches(
  queries: Query<unknown>[],
  deadline: Deadline = NO_DEADLINE,
): Promise<boolean> {
  for (const query of queries) {
    const isComplete = await drainQuery(query, deadline, (transaction, {ref}) =>
      transaction.delete(ref),
    );
    if (!isComplete) {
      return false;
    }
  }
  return true;
}
