import {useEffect, useState} from 'react';
import type {ApiKey} from '../../../lib/Domain/documents';
import {watchApiKeys} from '../../../lib/Services/apiKeyService';
import {useDeviceId, useIsSignedIn} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';

/** Returns the live personal keys, newest first, or null until they have loaded. */
export function useApiKeys(): ApiKey[] | null {
  const context = useAppContext();
  const deviceId = useDeviceId();
  const isSignedIn = useIsSignedIn();
  const [keys, setKeys] = useState<ApiKey[] | null>(null);

  useEffect(
    () =>
      isSignedIn && deviceId
        ? watchApiKeys(context, deviceId, setKeys)
        : undefined,
    [context, deviceId, isSignedIn],
  );
  return keys;
}
