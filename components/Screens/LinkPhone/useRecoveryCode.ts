import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {findCode} from '../../../lib/Services/keychainService';
import {useAppContext} from '../../Hooks/useAppContext';

export type RecoveryCodeState =
  | {status: 'found'; code: string}
  | {status: 'loading' | 'unregistered' | 'missing' | 'unreadable'};

/** Reads the code that the server currently accepts from the keychain. */
export function useRecoveryCode() {
  const context = useAppContext();
  const secretHash = useStore(
    context.stores.account,
    ({device}) => device?.secretHash,
  );
  const [state, setState] = useState<RecoveryCodeState>({status: 'loading'});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!secretHash) {
      setState({status: 'unregistered'});
      return;
    }
    let isCurrent = true;
    findCode(context, secretHash).then(
      code =>
        isCurrent &&
        setState(code ? {status: 'found', code} : {status: 'missing'}),
      () => isCurrent && setState({status: 'unreadable'}),
    );
    return () => {
      isCurrent = false;
    };
  }, [context, secretHash, retryCount]);

  return {state, retryRead: () => setRetryCount(count => count + 1)};
}
