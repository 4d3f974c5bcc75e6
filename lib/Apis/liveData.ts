/** Firestore listeners and reads that report server-confirmed data and outlast a lost connection. */
import {
  disableNetwork,
  enableNetwork,
  getDocsFromServer,
  onSnapshot,
  type DocumentReference,
  type Firestore,
  type FirestoreError,
  type Query,
} from 'firebase/firestore';
import {getBackoffDelayMs} from '../Domain/backoff';
import type {Unsubscribe} from '../Platform/system';

export interface Database {
  firestore: Firestore;
  /** Called with true when a listener fails, then with false when it recovers or stops. */
  onListenerFailure(isFailed: boolean): void;
}

type OpenListener = (
  onConfirmed: () => void,
  onError: (error: FirestoreError) => void,
) => Unsubscribe;

// Without metadata changes, the SDK omits a server confirmation that equals its cache.
const LISTEN_OPTIONS = {includeMetadataChanges: true};

function subscribeWithRetry(
  database: Database,
  openListener: OpenListener,
  onAccessDenied?: () => void,
): Unsubscribe {
  let retryIndex = 0;
  let isFailed = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let closeListener = openListener(handleConfirmed, handleError);

  function setFailed(nextIsFailed: boolean) {
    if (isFailed !== nextIsFailed) {
      isFailed = nextIsFailed;
      database.onListenerFailure(isFailed);
    }
  }

  function handleConfirmed() {
    retryIndex = 0;
    setFailed(false);
  }

  function handleError({code}: FirestoreError) {
    const isAccessDenied = code === 'permission-denied';
    setFailed(!isAccessDenied);
    if (isAccessDenied) {
      onAccessDenied?.();
    }
    retryTimer = setTimeout(() => {
      closeListener = openListener(handleConfirmed, handleError);
    }, getBackoffDelayMs(retryIndex++));
  }

  return () => {
    clearTimeout(retryTimer);
    closeListener();
    setFailed(false);
  };
}

/**
 * Reports snapshots once the server has confirmed the first: until then the
 * memory-only cache is incomplete. Later cached snapshots carry local writes.
 */
export function subscribeToQuery<Data>(
  database: Database,
  query: Query,
  listener: (documents: Data[]) => void,
  onCacheState?: (isFromCache: boolean) => void,
): Unsubscribe {
  return subscribeWithRetry(database, (onConfirmed, onError) => {
    let isConfirmed = false;
    return onSnapshot(
      query,
      LISTEN_OPTIONS,
      snapshot => {
        const {fromCache} = snapshot.metadata;
        const isFirstConfirmation = !isConfirmed && !fromCache;
        onCacheState?.(fromCache);
        if (isFirstConfirmation) {
          isConfirmed = true;
          onConfirmed();
        }
        if (
          isFirstConfirmation ||
          (isConfirmed && snapshot.docChanges().length > 0)
        ) {
          listener(snapshot.docs.map(document => document.data() as Data));
        }
      },
      onError,
    );
  });
}

/** Reports null only when the server confirms that the document is missing. */
export function subscribeToDocument<Data>(
  database: Database,
  reference: DocumentReference,
  listener: (data: Data | null) => void,
  onAccessDenied?: () => void,
): Unsubscribe {
  return subscribeWithRetry(
    database,
    (onConfirmed, onError) =>
      onSnapshot(
        reference,
        LISTEN_OPTIONS,
        snapshot => {
          const {fromCache, hasPendingWrites} = snapshot.metadata;
          if (!fromCache) {
            onConfirmed();
          }
          if (!fromCache || hasPendingWrites) {
            listener((snapshot.data() as Data | undefined) ?? null);
          }
        },
        onError,
      ),
    onAccessDenied,
  );
}

const resetCounts = new WeakMap<Firestore, number>();

/** Closing the connection first resets the SDK's reconnect backoff, which reaches a minute. */
export async function resetConnection(
  {firestore}: Database,
  isConnected: boolean,
): Promise<void> {
  resetCounts.set(firestore, (resetCounts.get(firestore) ?? 0) + 1);
  await Promise.all([
    disableNetwork(firestore),
    isConnected && enableNetwork(firestore),
  ]);
}

/** Reads `query` from the server, and again if `resetConnection` aborts the read. */
export async function fetchQuery<Data>(
  firestore: Firestore,
  query: Query,
): Promise<Data[]> {
  const resetCount = resetCounts.get(firestore);
  try {
    const snapshot = await getDocsFromServer(query);
    return snapshot.docs.map(document => document.data() as Data);
  } catch (error) {
    if (resetCounts.get(firestore) === resetCount) {
      throw error;
    }
    return fetchQuery(firestore, query);
  }
}
