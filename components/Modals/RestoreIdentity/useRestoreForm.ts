import {useState} from 'react';
import {getFailureReason} from '../../../lib/Apis/apiError';
import {
  formatRecoveryCode,
  parseRecoveryCode,
} from '../../../lib/Domain/recoveryCode';
import {getFailureMessage} from '../../../lib/Helpers/failureHelper';
import {getRecoveryCodeError} from '../../../lib/Helpers/recoveryCodeHelper';
import {
  isOwnRecoveryCode,
  restoreIdentity,
} from '../../../lib/Services/recoveryService';
import {useAppContext} from '../../Hooks/useAppContext';
import {useBusyTask} from '../../Hooks/useBusyTask';

export function useRestoreForm(onRestored: () => void) {
  const context = useAppContext();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [isRestoring, runTask] = useBusyTask();

  async function restoreWithCode(code: string) {
    try {
      if (await runTask(() => restoreIdentity(context, code))) {
        onRestored();
      }
    } catch (failure) {
      setError(getFailureMessage(getFailureReason(failure)));
    }
  }

  function submitText(submittedText: string) {
    if (isRestoring) {
      return;
    }
    const code = parseRecoveryCode(submittedText);
    setText(code ? formatRecoveryCode(code) : submittedText);
    setError(getRecoveryCodeError(submittedText));
    if (code && isOwnRecoveryCode(context, code)) {
      setError('This phone already uses that code');
    } else if (code) {
      restoreWithCode(code);
    }
  }

  return {
    text,
    error,
    isRestoring,
    submitText,
    changeText(newText: string) {
      setText(newText);
      setError(null);
    },
    async pasteText() {
      const pastedText = await context.services.clipboard.getText();
      if (pastedText.trim()) {
        submitText(pastedText);
      } else {
        setError('Nothing to paste. Copy your recovery code first.');
      }
    },
  };
}
