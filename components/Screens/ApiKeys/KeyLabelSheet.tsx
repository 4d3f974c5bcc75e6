import {MAX_API_KEY_LABEL_LENGTH} from '../../../lib/Domain/limits';
import {createApiKey} from '../../../lib/Services/apiKeyService';
import {useAppContext} from '../../Hooks/useAppContext';
import {NameSheet} from '../../Modals/NameSheet';

interface Props {
  onCreated(apiKey: string): void;
  onClose(): void;
}

/** Open while mounted. */
export function KeyLabelSheet({onCreated, onClose}: Props) {
  const context = useAppContext();

  async function createKey(label: string) {
    const apiKey = await createApiKey(context, label);
    if (apiKey) {
      onCreated(apiKey);
    }
  }

  return (
    <NameSheet
      title="New API key"
      fieldLabel="Label"
      placeholder="Door sensor, laptop script…"
      hint="Only you see it. It tells your keys apart."
      submitLabel="Create key"
      maxCodePoints={MAX_API_KEY_LABEL_LENGTH}
      onSubmit={createKey}
      onClose={onClose}
    />
  );
}
