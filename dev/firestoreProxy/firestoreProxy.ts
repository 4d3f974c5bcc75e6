/**
 * The Firestore emulator writes to a gRPC Listen stream from two threads without
 * a lock: that of the stream's own requests, and that of any commit. An overlap
 * corrupts the stream, fails the commit or drops the change. This proxy prevents it.
 */
import {once} from 'node:events';
import * as http2 from 'node:http2';
import * as net from 'node:net';
import {pipeline} from 'node:stream';
import {LOOPBACK_HOST} from '../addresses';
import {forwardCall, type CallGroup} from './forwardCall';
import {GroupLock} from './groupLock';

const HTTP2_PREFACE = 'PRI';

/** Responses are buffered for a slow client, which must not delay the lock's release. */
const MAX_SESSION_MEMORY_MB = 1000;

function createGrpcServer(emulatorPort: number): http2.Http2Server {
  const lock = new GroupLock<CallGroup>();
  const options = {maxSessionMemory: MAX_SESSION_MEMORY_MB};
  return http2.createServer(options).on('session', client => {
    const emulator = http2.connect(
      `http://${LOOPBACK_HOST}:${emulatorPort}`,
      options,
    );
    emulator.on('error', () => client.destroy());
    client.on('close', () => emulator.close());
    client.on('stream', (stream, headers) =>
      forwardCall(stream, headers, emulator, lock),
    );
  });
}

/** Serves the emulator on `port`. HTTP/1.1, which carries WebChannel and REST, passes unchanged. */
export async function startFirestoreProxy(
  port: number,
  emulatorPort: number,
): Promise<void> {
  const grpcServer = createGrpcServer(emulatorPort);
  const server = net.createServer({noDelay: true}, socket => {
    socket.on('error', () => socket.destroy());
    socket.once('data', chunk => {
      socket.pause().unshift(chunk);
      if (chunk.toString().startsWith(HTTP2_PREFACE)) {
        grpcServer.emit('connection', socket);
      } else {
        const emulator = net.connect({
          host: LOOPBACK_HOST,
          port: emulatorPort,
          noDelay: true,
        });
        pipeline(socket, emulator, socket, () => {});
      }
    });
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
}
