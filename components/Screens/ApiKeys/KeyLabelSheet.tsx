import {useState} from 'react';
import {MAX_API_KEY_LABEL_LENGTH} from '../../../lib/Domain/limits';
import {getNameError} from '../../../lib/Helpers/nameHelper';
import {createApiKey} from '../../../lib/Services/apiKeyService';
import {Button, Sheet, TextField} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';
import {useBusyTask} from '../../Hooks/useBusyTask';

interface Props {
  onCreated(apiKey: string): void;
  onClose(): void;
}

/** Open while mounted. */
export function KeyLabelSheet({onCreated, onClose}: Props) {
  const context = useAppContext();
  const [label, setLabel] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [isBusy, runTask] = useBusyTask();

  async function submitLabel() {
    const message = getNameError(label, MAX_API_KEY_LABEL_LENGTH);
    setError(message);
    if (message) {
      return;
    }
    const apiKey = await runTask(() => createApiKey(context, label));
    if (apiKey) {
      onCreated(apiKey);
    }
  }

  return (
    <Sheet
      isVisible
      title="New API key"
      onClose={onClose}
      footer={
        <Button label="Create key" isBusy={isBusy} onPress={submitLabel} />
      }>
      <TextField
        label="Label"
        placeholder="Door sensor, laptop script…"
        hint="Only you see it. It tells your keys apart."
        value={label}
        onChangeText={text => {
          setLabel(text);
          setError(null);
        }}
        error={error}
        maxCodePoints={MAX_API_KEY_LABEL_LENGTH}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={isBusy ? undefined : submitLabel}
      />
    </Sheet>
  );
}
