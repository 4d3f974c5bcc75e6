import type {CounterType} from '../../../lib/Domain/counter';
import type {ReminderTime} from '../../../lib/Domain/reminders';

interface Props {
  counterType: CounterType;
  reminders: ReminderTime[];
  onChange(reminders: ReminderTime[]): void;
}

export function ReminderRow(_props: Props) {
  return null;
}
