/**
 * Keeps a contiguous, newest-first part of a counter's log. One listener covers
 * the newest page; older pages are fetched once and joined to it by cursor.
 */
import {createStore, type StoreApi} from 'zustand/vanilla';
import {fetchActivityPage, subscribeToActivityPage} from '../Apis/activityApi';
import {isOlderThan} from '../Domain/activityOrder';
import type {ActivityEntry} from '../Domain/documents';
import type {Unsubscribe} from '../Platform/system';
import type {AppContext} from './appContext';
import {getReadableHistoryStart} from './historyService';
import {createTaskQueue} from './taskQueue';

export const ACTIVITY_PAGE_SIZE = 30;
/** New entries that can arrive after paging before the oldest loaded ones are dropped. */
export const MAX_LIVE_GROWTH = 300;

export interface ActivityFeedState {
  /** Null until the server has answered. */
  entries: ActivityEntry[] | null;
  hasMore: boolean;
  pageStatus: 'idle' | 'loading' | 'failed';
}

export interface ActivityFeed {
  store: StoreApi<ActivityFeedState>;
  /** Listens to the newest page from `startAt`. Loaded entries outlive the subscription. */
  subscribe(startAt: number): Unsubscribe;
  loadNextPage(): Promise<void>;
}

export function createActivityFeed(
  context: AppContext,
  counterId: string,
): ActivityFeed {
  const store = createStore<ActivityFeedState>(() => ({
    entries: null,
    hasMore: false,
    pageStatus: 'idle',
  }));
  let maxLength = ACTIVITY_PAGE_SIZE;
  let newestPage: ActivityEntry[] = [];
  // Updates run one at a time, since each continues from the entries of the last.
  const enqueueUpdate = createTaskQueue(error =>
    context.services.crashReporter.reportError(error),
  );

  function fetchPageAfter(entries: ActivityEntry[], pageSize: number) {
    return fetchActivityPage(context.database, {
      counterId,
      startAt: getReadableHistoryStart(context),
      pageSize,
      cursor: entries[entries.length - 1],
    });
  }

  /** Returns the loaded entries that follow `page`, or null if entries may lie between them. */
  function findContinuation(page: ActivityEntry[]): ActivityEntry[] | null {
    const loaded = store.getState().entries ?? [];
    const cursor = page[page.length - 1];
    const older = loaded.filter(entry => cursor && isOlderThan(entry, cursor));
    return older.length < loaded.length ? older : null;
  }

  /** Extends `page` down to the loaded entries after a burst larger than a page. */
  async function fillGap(page: ActivityEntry[]): Promise<ActivityEntry[]> {
    const hasGap = maxLength > page.length && !findContinuation(page);
    return hasGap
      ? page.concat(await fetchPageAfter(page, MAX_LIVE_GROWTH).catch(() => []))
      : page;
  }

  async function mergeNewestPage(page: ActivityEntry[]): Promise<void> {
    if (page !== newestPage) {
      return;
    }
    if (page.length < ACTIVITY_PAGE_SIZE) {
      store.setState({entries: page, hasMore: false});
      return;
    }
    const newer = await fillGap(page);
    const older = findContinuation(newer);
    const entries = newer.concat(older ?? []);
    store.setState(({hasMore}) => ({
      entries: entries.slice(0, maxLength),
      hasMore: hasMore || !older?.length || entries.length > maxLength,
    }));
  }

  async function appendNextPage(): Promise<void> {
    const entries = store.getState().entries ?? [];
    try {
      const page = await fetchPageAfter(entries, ACTIVITY_PAGE_SIZE);
      maxLength = entries.length + page.length + MAX_LIVE_GROWTH;
      store.setState({
        entries: entries.concat(page),
        hasMore: page.length === ACTIVITY_PAGE_SIZE,
        pageStatus: 'idle',
      });
    } catch {
      store.setState({pageStatus: 'failed'});
    }
  }

  return {
    store,

    subscribe(startAt) {
      // An earlier `startAt`, after a purchase, uncovers entries past the loaded end.
      store.setState(({entries}) => ({
        hasMore: (entries?.length ?? 0) >= ACTIVITY_PAGE_SIZE,
      }));
      return subscribeToActivityPage(
        context.database,
        {counterId, startAt, pageSize: ACTIVITY_PAGE_SIZE},
        page => {
          newestPage = page;
          enqueueUpdate(() => mergeNewestPage(page));
        },
      );
    },

    async loadNextPage() {
      const {hasMore, pageStatus} = store.getState();
      if (hasMore && pageStatus !== 'loading') {
        store.setState({pageStatus: 'loading'});
        await enqueueUpdate(appendNextPage);
      }
    },
  };
}
