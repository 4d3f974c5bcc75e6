import {subscribeToApiKeys} from '../Apis/apiKeyApi';
import type {ApiKey} from '../Domain/documents';
import type {Unsubscribe} from '../Platform/system';
import {runServerAction} from './actionService';
import type {AppContext} from './appContext';
import {showDialog, showToast} from './overlayService';

/** Reports the keys newest first. */
export function watchApiKeys(
  {database}: AppContext,
  deviceId: string,
  listener: (keys: ApiKey[]) => void,
): Unsubscribe {
  return subscribeToApiKeys(database, deviceId, keys =>
    listener(keys.sort((a, b) => b.createdAt - a.createdAt)),
  );
}

/** Returns the secret, which the server cannot return again, or null after a failure. */
export async function createApiKey(
  context: AppContext,
  label: string,
): Promise<string | null> {
  const result = await runServerAction(context, 'createApiKey', {label});
  return result.isOk ? result.value.apiKey : null;
}

/** Asks for confirmation first. */
export async function revokeApiKey(
  context: AppContext,
  {id: keyId, label}: ApiKey,
): Promise<void> {
  const isConfirmed = await showDialog(context, {
    icon: 'delete',
    title: `Revoke “${label}”?`,
    message:
      "Anything that uses this key stops working at once. This can't be undone.",
    confirmLabel: 'Revoke key',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  if (
    isConfirmed &&
    (await runServerAction(context, 'revokeApiKey', {keyId})).isOk
  ) {
    showToast(context, {message: 'Key revoked', tone: 'success'});
  }
}
