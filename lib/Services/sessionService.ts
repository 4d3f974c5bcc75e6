/** Creates or recovers the anonymous identity and keeps it signed in. */
import {getFailureReason} from '../Apis/apiError';
import {getPersistedUid, signInAsNewUser} from '../Apis/identityApi';
import {createRecoveryCode} from '../Domain/recoveryCode';
import {hashSecret} from '../Domain/secrets';
import type {Unsubscribe} from '../Platform/system';
import {requestSignIn} from './actionService';
import type {AppContext} from './appContext';
import {subscribeToSelection} from './subscriptions';
import {waitBeforeRetry} from './systemService';

/** Accepts the first-launch name. Registration follows when the server is reachable. */
export function startWithName(context: AppContext, displayName: string): void {
  context.stores.identity.setState({displayName});
  requestSignIn(context);
}

async function signInDevice(
  {services, stores}: AppContext,
  displayName: string,
): Promise<string> {
  const {auth} = services.firebase;
  const uid = (await getPersistedUid(auth)) ?? (await signInAsNewUser(auth));
  if (uid !== stores.identity.getState().deviceId) {
    const secret =
      (await services.secretStorage.getSecret()) ?? createRecoveryCode();
    await services.secretStorage.setSecret(secret);
    await services.callFunction('registerDevice', {
      displayName,
      secretHash: hashSecret(secret),
    });
  }
  return uid;
}

async function signInWithRetry(
  context: AppContext,
  signal: AbortSignal,
): Promise<void> {
  const {identity, session} = context.stores;
  const {displayName} = identity.getState();
  for (let retryIndex = 0; displayName && !signal.aborted; retryIndex += 1) {
    try {
      identity.setState({deviceId: await signInDevice(context, displayName)});
      session.setState({status: 'signed_in'});
      return;
    } catch (error) {
      const isRefused = getFailureReason(error) === 'sign_in_refused';
      session.setState({status: isRefused ? 'refused' : 'unreachable'});
      await waitBeforeRetry(context, retryIndex, signal);
    }
  }
}

export function startSession(context: AppContext): Unsubscribe {
  let controller = new AbortController();
  signInWithRetry(context, controller.signal);
  const unsubscribe = subscribeToSelection(
    context.stores.session,
    state => state.signInRequestCount,
    () => {
      controller.abort();
      controller = new AbortController();
      signInWithRetry(context, controller.signal);
    },
  );
  return () => {
    controller.abort();
    unsubscribe();
  };
}
