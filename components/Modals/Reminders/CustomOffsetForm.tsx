import {useState} from 'react';
import {MAX_REMINDER_OFFSET_MINUTES} from '../../../lib/Domain/limits';
import {
  OFFSET_UNIT_MINUTES,
  type OffsetUnit,
} from '../../../lib/Domain/reminders';
import {readIntegerField} from '../../../lib/Helpers/integerFieldHelper';
import {Button, Card, SegmentedControl} from '../../Controls';
import {IntegerField} from '../../Controls/IntegerField';
import {useLocale} from '../../Hooks/storeHooks';

const UNIT_OPTIONS = [
  {value: 'minute', label: 'Min'},
  {value: 'hour', label: 'Hours'},
  {value: 'day', label: 'Days'},
  {value: 'week', label: 'Weeks'},
] as const;

interface Props {
  onAdd(offsetMinutes: number): void;
  onCancel(): void;
}

export function CustomOffsetForm({onAdd, onCancel}: Props) {
  const locale = useLocale();
  const [text, setText] = useState('');
  const [unit, setUnit] = useState<OffsetUnit>('day');
  const [error, setError] = useState<string>();

  function submitOffset() {
    const unitMinutes = OFFSET_UNIT_MINUTES[unit];
    const max = Math.floor(MAX_REMINDER_OFFSET_MINUTES / unitMinutes);
    const result = readIntegerField(text, locale, {min: 1, max});
    setError(result.error);
    if (result.value !== undefined) {
      onAdd(result.value * unitMinutes);
    }
  }

  return (
    <Card isPadded>
      <IntegerField
        label="How long before?"
        isSigned={false}
        autoFocus
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitOffset}
      />
      <SegmentedControl<OffsetUnit>
        label="Unit"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={setUnit}
      />
      <Button label="Add reminder" onPress={submitOffset} />
      <Button label="Back" variant="text" onPress={onCancel} />
    </Card>
  );
}
