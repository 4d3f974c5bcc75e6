import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import type {Socket} from 'node:net';
import {ports} from '../../dev/environment';
import {addTestCleanup} from './cleanup';

/**
 * Watches the connections that open from now on. The returned function counts
 * the bytes that they receive from Firestore during `action`.
 */
export function watchFirestoreDownloads() {
  const sockets: Socket[] = [];
  const recordSocket = (message: unknown) => {
    const {socket} = message as {socket: Socket};
    socket.once(
      'connect',
      () => socket.remotePort === ports.firestore && sockets.push(socket),
    );
  };
  subscribe('net.client.socket', recordSocket);
  addTestCleanup(() => void unsubscribe('net.client.socket', recordSocket));
  const getByteCount = () =>
    sockets.reduce((total, {bytesRead}) => total + bytesRead, 0);

  return async (action: () => Promise<unknown>): Promise<number> => {
    const initialByteCount = getByteCount();
    await action();
    return getByteCount() - initialByteCount;
  };
}
