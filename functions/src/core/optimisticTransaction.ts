/**
 * Transactions without read locks: every write carries the `updateTime` at which
 * its document was read, and the body runs again if a document has changed.
 * `runTransaction` locks what it reads, so simultaneous taps wait for seconds.
 */
import {setTimeout as sleep} from 'node:timers/promises';
import {
  FieldValue,
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import {RequestError} from './errors';
import {getErrorCode} from './logging';

const MAX_ATTEMPTS = 40;
const BASE_RETRY_DELAY_MS = 8;
const MAX_RETRY_DELAY_MS = 200;

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

type AnyRef = DocumentReference<unknown>;
type ReadResults<Refs> = {
  [Index in keyof Refs]: Refs[Index] extends DocumentReference<infer Data>
    ? Data | undefined
    : never;
};

export class OptimisticTransaction {
  private readonly snapshots = new Map<string, DocumentSnapshot<unknown>>();
  private readonly batch: WriteBatch;
  private hasWrites = false;

  constructor(readonly firestore: Firestore) {
    this.batch = firestore.batch();
  }

  /** Reads the documents that this attempt has not read yet, in one consistent request. */
  async getAll<const Refs extends AnyRef[]>(
    ...refs: Refs
  ): Promise<ReadResults<Refs>> {
    const unreadRefs = refs.filter(ref => !this.snapshots.has(ref.path));
    if (unreadRefs.length > 0) {
      this.rememberSnapshots(
        await this.firestore.getAll(...(unreadRefs as DocumentReference[])),
      );
    }
    return refs.map(ref =>
      this.snapshots.get(ref.path)?.data(),
    ) as ReadResults<Refs>;
  }

  async get<Data>(ref: DocumentReference<Data>): Promise<Data | undefined> {
    const [data] = await this.getAll(ref);
    return data as Data | undefined;
  }

  /** Documents that start matching `query` before the commit cause no retry. */
  async runQuery<Data>(
    query: Query<Data>,
  ): Promise<QueryDocumentSnapshot<Data>[]> {
    const {docs} = await query.get();
    this.rememberSnapshots(docs);
    return docs;
  }

  /** Replaces a document that was read, or else creates it. */
  set<Data extends object>(ref: DocumentReference<Data>, data: Data): void {
    const storedData = this.snapshots.get(ref.path)?.data();
    if (storedData) {
      const removals = Object.keys(storedData)
        .filter(field => !(field in data))
        .map(field => [field, FieldValue.delete()]);
      this.update(ref, {...data, ...Object.fromEntries(removals)});
    } else {
      this.hasWrites = true;
      this.batch.create(ref, data);
    }
  }

  update<Data>(ref: DocumentReference<Data>, fields: Partial<Data>): void {
    this.hasWrites = true;
    this.batch.update(ref, fields as DocumentData, this.getPrecondition(ref));
  }

  delete(ref: AnyRef): void {
    this.hasWrites = true;
    this.batch.delete(ref, this.getPrecondition(ref));
  }

  /** Makes the commit depend on a document that was read, without changing it. */
  requireUnchanged(ref: DocumentReference<{id: string}>): void {
    this.update(ref, {id: ref.id});
  }

  /** Returns false if another writer changed a document first. */
  async tryCommit(): Promise<boolean> {
    try {
      if (this.hasWrites) {
        await this.batch.commit();
      }
      return true;
    } catch (error) {
      if (CONFLICT_CODES.includes(getErrorCode(error))) {
        return false;
      }
      throw error;
    }
  }

  private rememberSnapshots(snapshots: DocumentSnapshot<unknown>[]): void {
    for (const snapshot of snapshots) {
      this.snapshots.set(snapshot.ref.path, snapshot);
    }
  }

  private getPrecondition(ref: AnyRef) {
    const lastUpdateTime = this.snapshots.get(ref.path)?.updateTime;
    if (!lastUpdateTime) {
      throw new Error(`a document of ${ref.parent.id} was written unread`);
    }
    return {lastUpdateTime};
  }
}

/** `body` can run several times, so it must have no effect outside `transaction`. */
export async function runOptimisticTransaction<Result>(
  firestore: Firestore,
  body: (transaction: OptimisticTransaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptNumber = 1; attemptNumber <= MAX_ATTEMPTS; attemptNumber++) {
    const transaction = new OptimisticTransaction(firestore);
    const result = await body(transaction);
    if (await transaction.tryCommit()) {
      return result;
    }
    const delayMs = BASE_RETRY_DELAY_MS * 2 ** (attemptNumber - 1);
    await sleep(Math.random() * Math.min(delayMs, MAX_RETRY_DELAY_MS));
  }
  throw new RequestError(
    'contention',
    `transaction conflicted in all ${MAX_ATTEMPTS} attempts`,
  );
}
