/**
 * Under load, the Firestore emulator can corrupt a gRPC listen stream. The SDK
 * reports that as RESOURCE_EXHAUSTED and waits 60 s before it reconnects.
 * Phones use WebChannel and are not affected.
 */
import {onLog} from 'firebase/app';
import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';
import {addTestCleanup} from './cleanup';
import {CORRUPT_STREAM_PATTERN} from './consoleGuard';

const reconnectCallbacks = new Set<() => void>();

onLog(
  ({message}) => {
    if (CORRUPT_STREAM_PATTERN.test(message)) {
      reconnectCallbacks.forEach(reconnect => reconnect());
    }
  },
  {level: 'error'},
);

/** Reconnects `firestore` at once after a corrupt stream, unless its phone is offline. */
export function recoverCorruptStreams(
  firestore: Firestore,
  isConnected: () => boolean,
): void {
  function reconnectClient() {
    if (isConnected()) {
      disableNetwork(firestore);
      enableNetwork(firestore);
    }
  }
  reconnectCallbacks.add(reconnectClient);
  addTestCleanup(() => void reconnectCallbacks.delete(reconnectClient));
}
