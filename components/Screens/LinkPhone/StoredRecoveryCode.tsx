import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import {useCallback} from 'react';
import {getFailureMessage} from '../../../lib/Helpers/failureHelper';
import {findCode} from '../../../lib/Services/keychainService';
import {Button, EmptyState, LoadingState} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';
import {useAsyncValue} from '../../Hooks/useAsyncValue';
import {RecoveryCodeGuide} from './RecoveryCodeGuide';
import {RecoveryCodeView} from './RecoveryCodeView';

interface Props {
  /** Hash of the code that the server accepts. */
  secretHash: string;
}

export function StoredRecoveryCode({secretHash}: Props) {
  const context = useAppContext();
  const {result, reloadValue} = useAsyncValue(
    useCallback(() => findCode(context, secretHash), [context, secretHash]),
  );

  if (!result) {
    return <LoadingState label="Getting your code…" />;
  }
  if (!result.isOk) {
    return (
      <EmptyState
        icon={faKey}
        title="Can't read your code"
        message={getFailureMessage(result.reason)}>
        <Button label="Try again" onPress={reloadValue} />
      </EmptyState>
    );
  }
  if (!result.value) {
    return (
      <EmptyState
        icon={faKey}
        title="Your code isn't on this phone"
        message="A copy that you saved still works. To get a new code, tap “Sign out other phones”."
      />
    );
  }
  return (
    <>
      <RecoveryCodeView code={result.value} />
      <RecoveryCodeGuide />
    </>
  );
}
