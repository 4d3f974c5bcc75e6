/** Adds validation and authentication to handlers, and hosts them as callables. */
import {
  HttpsError,
  onCall,
  type CallableOptions,
} from 'firebase-functions/https';
import {
  requestSchemas,
  type CallableName,
  type CallableResponse,
  type ParsedRequest,
} from '../../../lib/Domain/callables';
import {MAX_REQUEST_BYTES} from '../../../lib/Domain/limits';
import {
  requireLiveDevice,
  type Caller,
  type CallerContext,
  type DeviceContext,
} from './caller';
import {getCollections} from './collections';
import type {Dependencies} from './dependencies';
import {createFieldError, RequestError} from './errors';
import {logError} from './logging';
import {parseInput} from './validation';

/** The part of a `CallableRequest` that endpoints use. */
export interface RawRequest {
  data: unknown;
  auth?: {uid: string; token: Record<string, unknown>};
}

/** A complete callable that needs no HTTP server. */
export type Endpoint<Extra = unknown> = (
  dependencies: Dependencies & Extra,
  request: RawRequest,
) => Promise<unknown>;

type Handler<Name extends CallableName, Context> = (
  context: Context,
  request: ParsedRequest<Name>,
) => Promise<CallableResponse<Name>>;

function parseRequest<Name extends CallableName>(name: Name, data: unknown) {
  const byteCount = Buffer.byteLength(JSON.stringify(data ?? null));
  if (byteCount > MAX_REQUEST_BYTES) {
    throw createFieldError(
      'request',
      `must be at most ${MAX_REQUEST_BYTES} bytes, received ${byteCount}`,
    );
  }
  return parseInput(requestSchemas[name], data) as ParsedRequest<Name>;
}

function getCaller({auth}: RawRequest): Caller {
  if (!auth) {
    throw new RequestError('unauthenticated', 'request has no ID token');
  }
  return {
    deviceId: auth.uid,
    sessionVersion: Number(auth.token.sessionVersion ?? 0),
    source: 'app',
  };
}

export function definePublicEndpoint<Name extends CallableName>(
  name: Name,
  handler: Handler<Name, Dependencies>,
): Endpoint {
  return async (dependencies, {data}) =>
    handler(dependencies, parseRequest(name, data));
}

/** For handlers that check the device in their transaction, which saves a round trip. */
export function defineCallerEndpoint<
  Name extends CallableName,
  Extra = unknown,
>(name: Name, handler: Handler<Name, CallerContext & Extra>): Endpoint<Extra> {
  return async (dependencies, request) => {
    const context = {...dependencies, caller: getCaller(request)};
    return handler(context, parseRequest(name, request.data));
  };
}

/** Requires a live device. `Extra` types further dependencies that `handler` needs. */
export function defineDeviceEndpoint<
  Name extends CallableName,
  Extra = unknown,
>(name: Name, handler: Handler<Name, DeviceContext & Extra>): Endpoint<Extra> {
  return defineCallerEndpoint<Name, Extra>(name, async (context, request) => {
    const {devices} = getCollections(context.firestore);
    const snapshot = await devices.doc(context.caller.deviceId).get();
    const device = requireLiveDevice(snapshot.data(), context.caller);
    return handler({...context, device}, request);
  });
}

export function createCallable<Extra>(
  dependencies: Dependencies & Extra,
  endpoint: Endpoint<Extra>,
  options: CallableOptions = {},
) {
  return onCall(options, async request => {
    try {
      return await endpoint(dependencies, request);
    } catch (error) {
      if (error instanceof RequestError) {
        throw error;
      }
      // The SDK would log the message of any error other than an HttpsError.
      logError(dependencies.logger, 'callable_failed', error);
      throw new HttpsError('internal', 'internal error');
    }
  });
}
