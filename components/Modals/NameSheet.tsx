import {useState} from 'react';
import {normalizeName} from '../../lib/Domain/names';
import {getNameError} from '../../lib/Helpers/nameHelper';
import {Button, Sheet, TextField} from '../Controls';
import {useBusyTask} from '../Hooks/useBusyTask';

interface Props {
  title: string;
  fieldLabel: string;
  placeholder: string;
  hint?: string;
  submitLabel: string;
  initialName?: string;
  maxCodePoints: number;
  /** Checks the normalized name before the rules that all names share. */
  findError?(name: string): string | null;
  /** Receives a valid, normalized name. The sheet is busy until it settles. */
  onSubmit(name: string): Promise<void>;
  onClose(): void;
}

/** Asks for one name. Open while mounted. */
export function NameSheet({
  title,
  fieldLabel,
  placeholder,
  hint,
  submitLabel,
  initialName = '',
  maxCodePoints,
  findError,
  onSubmit,
  onClose,
}: Props) {
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<string | null>(null);
  const [isBusy, runTask] = useBusyTask();

  function changeText(newText: string) {
    setText(newText);
    setError(null);
  }

  async function submitName() {
    const name = normalizeName(text);
    const message = findError?.(name) ?? getNameError(name, maxCodePoints);
    setError(message);
    if (!message) {
      await runTask(() => onSubmit(name));
    }
  }

  return (
    <Sheet
      isVisible
      title={title}
      onClose={onClose}
      footer={
        <Button label={submitLabel} isBusy={isBusy} onPress={submitName} />
      }>
      <TextField
        label={fieldLabel}
        placeholder={placeholder}
        hint={hint}
        value={text}
        onChangeText={changeText}
        error={error}
        maxCodePoints={maxCodePoints}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={isBusy ? undefined : submitName}
      />
    </Sheet>
  );
}
