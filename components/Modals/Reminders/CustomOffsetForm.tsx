import {useState} from 'react';
import {MAX_REMINDER_OFFSET_MINUTES} from '../../../lib/Domain/limits';
import {
  OFFSET_UNIT_MINUTES,
  type OffsetUnit,
} from '../../../lib/Domain/reminders';
import {Button, Card, IntegerField, SegmentedControl} from '../../Controls';
import {useIntegerInput} from '../../Hooks/useIntegerInput';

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
  const [unit, setUnit] = useState<OffsetUnit>('day');
  const unitMinutes = OFFSET_UNIT_MINUTES[unit];
  const max = Math.floor(MAX_REMINDER_OFFSET_MINUTES / unitMinutes);
  const input = useIntegerInput({min: 1, max});

  function submitOffset() {
    const unitCount = input.readValue();
    if (unitCount !== undefined) {
      onAdd(unitCount * unitMinutes);
    }
  }

  return (
    <Card isPadded>
      <IntegerField
        label="How long before?"
        isSigned={false}
        autoFocus
        {...input.fieldProps}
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
