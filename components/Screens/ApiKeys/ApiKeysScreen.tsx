import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useState} from 'react';
import {MAX_API_KEYS} from '../../../lib/Domain/limits';
import {getFailureMessage} from '../../../lib/Helpers/failureHelper';
import {showProPrompt, showToast} from '../../../lib/Services/overlayService';
import type {ScreenProps} from '../../../types/navigation';
import {Button, StackScreen} from '../../Controls';
import {useIsPro} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {ApiKeyList} from './ApiKeyList';
import {CreatedKeySheet} from './CreatedKeySheet';
import {KeyLabelSheet} from './KeyLabelSheet';
import {useApiKeys} from './useApiKeys';

export function ApiKeysScreen({navigation}: ScreenProps<'ApiKeys'>) {
  const context = useAppContext();
  const isPro = useIsPro();
  const keys = useApiKeys();
  const [isLabelling, setIsLabelling] = useState(false);
  const [createdKey, setCreatedKey] = useState<string | null>(null);

  async function startCreation() {
    if (keys && keys.length >= MAX_API_KEYS) {
      showToast(context, {
        message: getFailureMessage('api_key_limit_exceeded'),
        tone: 'warning',
      });
    } else if (isPro || (await showProPrompt(context, 'api'))) {
      setIsLabelling(true);
    }
  }

  function showCreatedKey(apiKey: string) {
    setIsLabelling(false);
    setCreatedKey(apiKey);
  }

  return (
    <StackScreen
      title="API keys"
      onBack={() => navigation.goBack()}
      footer={<Button label="New key" icon={faPlus} onPress={startCreation} />}>
      <ApiKeyList keys={keys} />
      {isLabelling && (
        <KeyLabelSheet
          onCreated={showCreatedKey}
          onClose={() => setIsLabelling(false)}
        />
      )}
      {createdKey !== null && (
        <CreatedKeySheet
          apiKey={createdKey}
          onClose={() => setCreatedKey(null)}
        />
      )}
    </StackScreen>
  );
}
