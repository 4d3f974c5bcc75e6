import {useState} from 'react';
import type {UpDownInfo} from '../../../../lib/Domain/counter';
import {describeBounds} from '../../../../lib/Helpers/integerFieldHelper';
import {capitalizeText} from '../../../../lib/Helpers/textHelper';
import {
  getSeenState,
  setValue,
} from '../../../../lib/Services/operationService';
import {Button, IntegerField, Sheet} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';
import {useAppContext} from '../../../Hooks/useAppContext';
import {useIntegerInput} from '../../../Hooks/useIntegerInput';

interface Props {
  counter: UpDownInfo;
  onClose(): void;
}

export function SetValueSheet({counter, onClose}: Props) {
  const context = useAppContext();
  const boundsText = describeBounds(counter, useLocale());
  const [seenState] = useState(() => getSeenState(context, counter.id));
  const input = useIntegerInput(counter, String(seenState.seenValue));

  function submitValue() {
    const value = input.readValue();
    if (value !== undefined) {
      onClose();
      setValue(context, counter.id, value, seenState);
    }
  }

  return (
    <Sheet
      isVisible
      title="Set value"
      onClose={onClose}
      footer={<Button label="Set" onPress={submitValue} />}>
      <IntegerField
        {...input.fieldProps}
        label="New value"
        hint={capitalizeText(boundsText ?? 'any whole number')}
        isSigned={counter.min === null || counter.min < 0}
        autoFocus
        submitBehavior="submit"
        onSubmitEditing={submitValue}
      />
    </Sheet>
  );
}
