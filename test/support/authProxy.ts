import {
  request as sendRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import {LOOPBACK_HOST} from '../../dev/addresses';
import {ports} from '../../dev/environment';
import type {FakeConnectivity} from '../fakes/fakeSystem';
import {startLoopbackServer} from './loopbackServer';

/** `slow` holds requests until the behaviour changes. */
export type AuthBehaviour =
  'normal' | 'slow' | 'unreachable' | 'refused' | 'rate_limited';

const SERVER_ERRORS = {
  refused: 'ADMIN_ONLY_OPERATION',
  rate_limited: 'TOO_MANY_ATTEMPTS_TRY_LATER',
};

export interface AuthProxy {
  origin: string;
  setBehaviour(behaviour: AuthBehaviour): void;
}

function forwardRequest(request: IncomingMessage, response: ServerResponse) {
  const {method, url: path, headers} = request;
  const upstreamRequest = sendRequest(
    {
      host: LOOPBACK_HOST,
      port: ports.auth,
      method,
      path,
      headers,
      agent: false,
    },
    upstreamResponse =>
      upstreamResponse.pipe(
        response.writeHead(
          upstreamResponse.statusCode ?? 502,
          upstreamResponse.headers,
        ),
      ),
  );
  request.pipe(upstreamRequest.on('error', () => response.destroy()));
}

/** Stands between one phone and the Auth emulator, which itself never fails. */
export async function startAuthProxy(
  connectivity: FakeConnectivity,
): Promise<AuthProxy> {
  let behaviour: AuthBehaviour = 'normal';
  const heldRequests: [IncomingMessage, ServerResponse][] = [];

  function handleRequest(request: IncomingMessage, response: ServerResponse) {
    if (behaviour === 'unreachable' || !connectivity.isConnected) {
      response.destroy();
    } else if (behaviour === 'slow') {
      heldRequests.push([request, response]);
    } else if (behaviour === 'normal') {
      forwardRequest(request, response);
    } else {
      const error = {code: 400, message: SERVER_ERRORS[behaviour]};
      response
        .writeHead(400, {Connection: 'close'})
        .end(JSON.stringify({error}));
    }
  }

  return {
    origin: await startLoopbackServer(handleRequest),
    setBehaviour(nextBehaviour) {
      behaviour = nextBehaviour;
      heldRequests.splice(0).forEach(held => handleRequest(...held));
    },
  };
}
