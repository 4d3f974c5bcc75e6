/** Keeps a commit far below Firestore's request limit and its latency low. */
export const MAX_GROUP_WRITE_COUNT = 400;

export interface GroupRequest<Item, Result> {
  item: Item;
  writeCount: number;
  /** Returns one outcome per item, in order. Must be equivalent for all requests of a key. */
  commitGroup(items: Item[]): Promise<PromiseSettledResult<Result>[]>;
}

interface QueuedRequest extends GroupRequest<unknown, unknown> {
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

function takeGroup(queue: QueuedRequest[]): QueuedRequest[] {
  let totalWriteCount = 0;
  const overflowIndex = queue.findIndex(({writeCount}, index) => {
    totalWriteCount += writeCount;
    return index > 0 && totalWriteCount > MAX_GROUP_WRITE_COUNT;
  });
  return queue.splice(0, overflowIndex === -1 ? queue.length : overflowIndex);
}

async function settleGroup(group: QueuedRequest[]): Promise<void> {
  try {
    const outcomes = await group[0]?.commitGroup(group.map(({item}) => item));
    outcomes?.forEach((outcome, index) =>
      outcome.status === 'fulfilled'
        ? group[index]?.resolve(outcome.value)
        : group[index]?.reject(outcome.reason),
    );
  } catch (error) {
    group.forEach(request => request.reject(error));
  }
}

/**
 * Runs one commit per key at a time. A request for an idle key commits at once;
 * those that arrive during a commit share the next one instead of conflicting.
 */
export class GroupCommitter {
  private readonly queues = new Map<string, QueuedRequest[]>();

  submitRequest<Item, Result>(
    key: string,
    request: GroupRequest<Item, Result>,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const queuedRequest: QueuedRequest = {...request, resolve, reject};
      const queue = this.queues.get(key);
      if (queue) {
        queue.push(queuedRequest);
      } else {
        this.drainQueue(key, [queuedRequest]);
      }
    });
  }

  private async drainQueue(key: string, queue: QueuedRequest[]): Promise<void> {
    this.queues.set(key, queue);
    while (queue.length > 0) {
      await settleGroup(takeGroup(queue));
    }
    this.queues.delete(key);
  }
}
