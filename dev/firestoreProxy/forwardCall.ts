import type {
  ClientHttp2Session,
  ClientHttp2Stream,
  IncomingHttpHeaders,
  ServerHttp2Stream,
} from 'node:http2';
import {posix} from 'node:path';
import {finished} from 'node:stream';
import type {GroupLock, Release} from './groupLock';
import {subscribeToFrames} from './grpcFrames';
import {createBarrierFrames, parseListenResponse} from './listenBarrier';

export type CallGroup = 'commit' | 'listen';

/** Other methods only read, and take no lock. */
const GROUPS_BY_METHOD: Record<string, CallGroup | undefined> = {
  BatchWrite: 'commit',
  Commit: 'commit',
  CreateDocument: 'commit',
  DeleteDocument: 'commit',
  UpdateDocument: 'commit',
  Write: 'commit',
  Listen: 'listen',
};

function forwardStatus(
  upstream: ClientHttp2Stream,
  downstream: ServerHttp2Stream,
): void {
  upstream.on('response', headers => {
    if (!downstream.closed) {
      // An error before any message arrives in the headers, with no trailers.
      const hasStatus = 'grpc-status' in headers;
      downstream.respond(headers, {
        endStream: hasStatus,
        waitForTrailers: !hasStatus,
      });
    }
  });
  upstream.on('trailers', trailers =>
    downstream.on('wantTrailers', () => downstream.sendTrailers(trailers)),
  );
  upstream.on('end', () => downstream.end());
  upstream.on('close', () => {
    if (upstream.rstCode) {
      downstream.close(upstream.rstCode);
    }
  });
  // Each error is followed by `close`.
  upstream.on('error', () => {});
  downstream.on('error', () => {});
}

/** Forwards one gRPC call, and holds `lock` from each request until the emulator has handled it. */
export function forwardCall(
  downstream: ServerHttp2Stream,
  headers: IncomingHttpHeaders,
  emulator: ClientHttp2Session,
  lock: GroupLock<CallGroup>,
): void {
  const group = GROUPS_BY_METHOD[posix.basename(headers[':path'] ?? '')];
  const database = String(headers['google-cloud-resource-prefix']);
  const upstream = emulator.request(headers);
  const releases: Release[] = [];
  let requestQueue = Promise.resolve();

  function releaseAll() {
    releases.splice(0).forEach(release => release());
  }

  function enqueueRequest(sendRequest: () => void) {
    requestQueue = requestQueue.then(async () => {
      if (group) {
        releases.push(await lock.acquire(group));
      }
      if (upstream.closed) {
        releaseAll();
      } else {
        sendRequest();
      }
    });
  }

  subscribeToFrames(downstream, frame =>
    enqueueRequest(() => {
      upstream.write(frame);
      if (group === 'listen') {
        upstream.write(createBarrierFrames(database));
      }
    }),
  );
  // A cancelled call is half-closed too, since the emulator does not acknowledge a cancellation.
  finished(downstream, {writable: false}, () =>
    enqueueRequest(() => upstream.end()),
  );

  subscribeToFrames(upstream, frame => {
    const {isBarrier, isRequestEnd} =
      group === 'listen'
        ? parseListenResponse(frame)
        : {isBarrier: false, isRequestEnd: true};
    if (!isBarrier && downstream.writable) {
      downstream.write(frame);
    }
    if (isRequestEnd) {
      releases.shift()?.();
    }
  });
  upstream.on('close', releaseAll);
  forwardStatus(upstream, downstream);
}
