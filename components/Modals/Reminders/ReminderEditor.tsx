import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useState} from 'react';
import {MORNING_NOTIFICATION_TIME} from '../../../lib/Domain/countdown';
import type {CounterType} from '../../../lib/Domain/counter';
import {MAX_REMINDERS} from '../../../lib/Domain/limits';
import {
  getReminderKey,
  normalizeReminderTimes,
  OFFSET_UNIT_MINUTES,
  type ReminderTime,
} from '../../../lib/Domain/reminders';
import {formatReminder} from '../../../lib/Helpers/reminderHelper';
import {showToast} from '../../../lib/Services/overlayService';
import {ListRow, OptionRow, Section} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {CustomOffsetForm} from './CustomOffsetForm';

const {week, day, hour, minute} = OFFSET_UNIT_MINUTES;
const PRESETS = [week, day, hour, 10 * minute].map<ReminderTime>(
  offsetMinutes => ({kind: 'before_event', offsetMinutes}),
);

interface Props {
  counterType: CounterType;
  reminders: ReminderTime[];
  onChange(reminders: ReminderTime[]): void;
}

export function ReminderEditor({counterType, reminders, onChange}: Props) {
  const context = useAppContext();
  const {DateTimePicker} = context.services;
  const locale = useLocale();
  const [openInput, setOpenInput] = useState<'offset' | 'time' | null>(null);
  const selectedKeys = reminders.map(getReminderKey);

  function addReminder(reminder: ReminderTime) {
    const nextReminders = normalizeReminderTimes([...reminders, reminder]);
    setOpenInput(null);
    if (nextReminders.length > MAX_REMINDERS) {
      showToast(context, {
        message: `A counter can have ${MAX_REMINDERS} reminders. Remove one first.`,
        tone: 'warning',
      });
    } else {
      onChange(nextReminders);
    }
  }

  function renderOptions(kind: ReminderTime['kind']) {
    return normalizeReminderTimes([...PRESETS, ...reminders])
      .filter(reminder => reminder.kind === kind)
      .map(reminder => {
        const key = getReminderKey(reminder);
        const isSelected = selectedKeys.includes(key);
        return (
          <OptionRow
            key={key}
            role="checkbox"
            label={formatReminder(reminder, locale)}
            isSelected={isSelected}
            onPress={() =>
              isSelected
                ? onChange(
                    reminders.filter(other => getReminderKey(other) !== key),
                  )
                : addReminder(reminder)
            }
          />
        );
      });
  }

  if (openInput === 'offset') {
    return (
      <CustomOffsetForm
        onAdd={offsetMinutes =>
          addReminder({kind: 'before_event', offsetMinutes})
        }
        onCancel={() => setOpenInput(null)}
      />
    );
  }
  return (
    <>
      {counterType === 'countdown' && (
        <Section title="Before the event">
          {renderOptions('before_event')}
          <ListRow
            icon={faPlus}
            label="Add another time"
            hasChevron={false}
            onPress={() => setOpenInput('offset')}
          />
        </Section>
      )}
      <Section
        title="Every day"
        footnote="Reminders are yours alone. Other members set their own.">
        {renderOptions('daily')}
        <ListRow
          icon={faPlus}
          label="Add a daily reminder"
          hasChevron={false}
          onPress={() => setOpenInput('time')}
        />
      </Section>
      <DateTimePicker
        isVisible={openInput === 'time'}
        mode="time"
        value={MORNING_NOTIFICATION_TIME}
        onConfirm={time => addReminder({kind: 'daily', time})}
        onCancel={() => setOpenInput(null)}
      />
    </>
  );
}
