import type {Streak} from '../../../lib/Domain/counter';
import {getCollections} from '../core/collections';
import type {CounterDraft} from './counterDraft';

function getStreakRef({transaction, counter}: CounterDraft) {
  return getCollections(transaction.firestore).streaks.doc(counter.id);
}

export function createEmptyStreak(counterId: string): Streak {
  return {counterId, best: 0, lastResetAt: null, pastStreaks: []};
}

export async function readStreak(draft: CounterDraft): Promise<Streak> {
  const streak = await draft.transaction.get(getStreakRef(draft));
  return streak ?? createEmptyStreak(draft.counter.id);
}

export function writeStreak(draft: CounterDraft, streak: Streak): void {
  draft.transaction.set(getStreakRef(draft), streak);
}
