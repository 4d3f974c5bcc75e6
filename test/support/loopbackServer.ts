import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import {LOOPBACK_HOST} from '../../dev/addresses';
import {addTestCleanup} from './cleanup';

/** Serves `listener` on a free loopback port until the test ends. Returns the origin. */
export async function startLoopbackServer(
  listener: RequestListener,
): Promise<string> {
  const server = createServer(listener).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  addTestCleanup(() => {
    server.close();
    server.closeAllConnections();
  });
  return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}
