/** Runs the user actions that need a connection. */
import {ApiError, getFailureReason, type FailureReason} from '../Apis/apiError';
import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '../Domain/callables';
import {SECOND_MS} from '../Domain/durations';
import {getFailureMessage} from '../Helpers/failureHelper';
import type {ProReason} from '../Stores/overlayStore';
import type {SessionStatus} from '../Stores/sessionStore';
import type {AppContext} from './appContext';
import {showProPrompt, showToast} from './overlayService';
import {waitForState} from './subscriptions';

const SIGN_IN_TIMEOUT_MS = 10 * SECOND_MS;

const PRO_REASONS: Partial<Record<FailureReason, ProReason>> = {
  counter_limit_exceeded: 'counters',
  member_limit_exceeded: 'members',
  pro_required: 'api',
};

const SESSION_FAILURE_REASONS: Partial<Record<SessionStatus, FailureReason>> = {
  refused: 'sign_in_refused',
  sign_up_limit_exceeded: 'sign_up_limit_exceeded',
};

export type ActionResult<Value> =
  {isOk: true; value: Value} | {isOk: false; reason: FailureReason};

export function requestSignIn({stores}: AppContext): void {
  stores.session.setState(state => ({
    signInRequestCount: state.signInRequestCount + 1,
  }));
}

export function requireConnection({stores}: AppContext): void {
  if (!stores.system.getState().isConnected) {
    throw new ApiError('offline', 'isConnected is false');
  }
}

/** Returns the device ID once the phone is connected and signed in; otherwise throws an ApiError. */
export async function requireSession(context: AppContext): Promise<string> {
  const {stores} = context;
  requireConnection(context);
  await waitForState(
    stores.session,
    ({status}) => status !== 'connecting' && status !== 'unreachable',
    SIGN_IN_TIMEOUT_MS,
  );
  const {status} = stores.session.getState();
  const {deviceId} = stores.identity.getState();
  if (status === 'signed_in' && deviceId) {
    return deviceId;
  }
  const reason = SESSION_FAILURE_REASONS[status] ?? 'unreachable';
  throw new ApiError(reason, `session status is ${status}, expected signed_in`);
}

/**
 * `requireSession` for a direct Firestore write, which an unreachable server
 * would leave queued in memory until the app closes and loses it.
 */
export async function requireReachableSession(
  context: AppContext,
): Promise<string> {
  const deviceId = await requireSession(context);
  if (!context.stores.system.getState().isServerReachable) {
    throw new ApiError('unreachable', 'isServerReachable is false');
  }
  return deviceId;
}

/** Calls a function as the signed-in device. Rejects with an ApiError. */
export async function callServer<Name extends CallableName>(
  context: AppContext,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  await requireSession(context);
  try {
    return await context.services.callFunction(name, request);
  } catch (error) {
    if (getFailureReason(error) === 'session_revoked') {
      requestSignIn(context);
    }
    throw error;
  }
}

/**
 * Runs `action` and explains a failure: a free-tier limit opens the Pro prompt
 * and repeats `action` after a purchase, and anything else shows a toast. The
 * caller explains `handledReasons` itself.
 */
export async function runAction<Value>(
  context: AppContext,
  action: () => Promise<Value>,
  handledReasons: FailureReason[] = [],
): Promise<ActionResult<Value>> {
  try {
    return {isOk: true, value: await action()};
  } catch (error) {
    const reason = getFailureReason(error);
    const proReason = PRO_REASONS[reason];
    if (handledReasons.includes(reason)) {
      return {isOk: false, reason};
    }
    if (!proReason) {
      showToast(context, {message: getFailureMessage(reason), tone: 'warning'});
    } else if (await showProPrompt(context, proReason)) {
      return runAction(context, action, handledReasons);
    }
    return {isOk: false, reason};
  }
}

/** `runAction` for an action that is one call. */
export function runServerAction<Name extends CallableName>(
  context: AppContext,
  name: Name,
  request: CallableRequest<Name>,
  handledReasons?: FailureReason[],
): Promise<ActionResult<CallableResponse<Name>>> {
  return runAction(
    context,
    () => callServer(context, name, request),
    handledReasons,
  );
}
