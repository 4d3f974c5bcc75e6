/** Keeps the anonymous identity signed in, and reports progress as the session status. */
import {getFailureReason, type FailureReason} from '../Apis/apiError';
import {subscribeToSignOut} from '../Apis/identityApi';
import {SECOND_MS} from '../Domain/durations';
import type {Unsubscribe} from '../Platform/system';
import type {SessionStatus} from '../Stores/sessionStore';
import {requestSignIn} from './actionService';
import type {AppContext} from './appContext';
import {
  adoptDevice,
  countUnsentOperations,
  endSession,
  enqueueIdentityTask,
} from './localIdentityService';
import {startNotificationPromptRules} from './onboardingService';
import {findExistingDevice, registerDevice} from './signInService';
import {
  combineSubscriptions,
  subscribeToSelection,
  waitForState,
} from './subscriptions';
import {waitBeforeRetry} from './systemService';

/** The spinner gives way to the offline banner after this long; the attempt continues. */
const SLOW_SIGN_IN_MS = 5 * SECOND_MS;

const FAILURE_STATUSES: Partial<Record<FailureReason, SessionStatus>> = {
  sign_in_refused: 'refused',
  keychain_unavailable: 'refused',
  invalid_argument: 'refused',
  sign_up_limit_exceeded: 'sign_up_limit_exceeded',
};

async function signIn(context: AppContext, signal: AbortSignal): Promise<void> {
  const {identity, session} = context.stores;
  const device = signal.aborted ? null : await findExistingDevice(context);
  if (signal.aborted) {
    return;
  }
  const {deviceId, displayName} = identity.getState();
  if (device) {
    await adoptDevice(context, device);
  } else if (deviceId) {
    await endSession(context, {
      unsentOperationCount: await countUnsentOperations(context),
    });
  } else if (displayName) {
    await adoptDevice(context, await registerDevice(context, displayName));
  } else {
    session.setState({status: 'signed_out'});
  }
}

async function signInWithRetry(
  context: AppContext,
  signal: AbortSignal,
): Promise<void> {
  for (let retryIndex = 0; !signal.aborted; retryIndex += 1) {
    try {
      return await enqueueIdentityTask(context, () => signIn(context, signal));
    } catch (error) {
      if (!signal.aborted) {
        context.stores.session.setState({
          status: FAILURE_STATUSES[getFailureReason(error)] ?? 'unreachable',
        });
      }
      await waitBeforeRetry(context, retryIndex, signal);
    }
  }
}

async function reportSlowSignIn(
  {stores}: AppContext,
  signal: AbortSignal,
): Promise<void> {
  const isSettled = await waitForState(
    stores.session,
    ({status}) => status !== 'connecting',
    SLOW_SIGN_IN_MS,
    signal,
  );
  if (!isSettled && !signal.aborted) {
    stores.session.setState({status: 'unreachable'});
  }
}

export function startSession(context: AppContext): Unsubscribe {
  const {session} = context.stores;
  const isSignedIn = () => session.getState().status === 'signed_in';
  let controller = new AbortController();

  function restartSignIn() {
    controller.abort();
    controller = new AbortController();
    if (!isSignedIn()) {
      session.setState({status: 'connecting'});
      reportSlowSignIn(context, controller.signal);
    }
    signInWithRetry(context, controller.signal);
  }

  restartSignIn();
  return combineSubscriptions([
    subscribeToSelection(
      session,
      state => state.signInRequestCount,
      restartSignIn,
    ),
    subscribeToSignOut(
      context.services.firebase.auth,
      () => isSignedIn() && requestSignIn(context),
    ),
    startNotificationPromptRules(context),
    () => controller.abort(),
  ]);
}
