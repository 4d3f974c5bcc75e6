import {faArrowRotateLeft} from '@fortawesome/free-solid-svg-icons/faArrowRotateLeft';
import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {useState} from 'react';
import {addToDate, countDaysBetween} from '../../../../lib/Domain/calendarDate';
import type {DaysSinceInfo, Streak} from '../../../../lib/Domain/counter';
import {getBestStreak} from '../../../../lib/Domain/daysSince';
import {formatRelativeDate} from '../../../../lib/Helpers/dateTimeHelper';
import {formatCount} from '../../../../lib/Helpers/numberHelper';
import {resetStreak} from '../../../../lib/Services/operationService';
import {Button, Card, EmptyState, ListRow, Sheet} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';
import {useAppContext} from '../../../Hooks/useAppContext';
import {useNow} from '../../../Hooks/useNow';
import {useElapsedDays} from './useElapsedDays';

interface Props {
  counter: DaysSinceInfo;
  streak: Streak | null;
  onClose(): void;
}

const TITLE = 'Reset the streak?';

export function ResetStreakSheet({counter, streak, onClose}: Props) {
  const context = useAppContext();
  const {DateTimePicker} = context.services;
  const locale = useLocale();
  const nowMs = useNow();
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {startAt} = counter;
  // Today, or `startAt` if a member in a zone ahead of this phone set it.
  const latestDate = addToDate(startAt, {days: useElapsedDays(startAt)});
  const date = pickedDate && pickedDate >= startAt ? pickedDate : latestDate;
  const finishedDays = countDaysBetween(startAt, date);
  const bestDays = getBestStreak(streak, finishedDays);

  function confirmReset() {
    onClose();
    resetStreak(context, counter.id, date);
  }

  return (
    <Sheet
      isVisible
      isTitleHidden
      title={TITLE}
      onClose={onClose}
      footer={
        <>
          <Button label="Reset" onPress={confirmReset} />
          <Button label="Keep going" variant="text" onPress={onClose} />
        </>
      }>
      <EmptyState
        icon={faArrowRotateLeft}
        colour={counter.colour}
        title={TITLE}
        message={`This streak ends at ${formatCount(finishedDays, 'day', locale)}. Your best of ${formatCount(bestDays, 'day', locale)} is kept.`}
      />
      <Card>
        <ListRow
          icon={faCalendarDay}
          label="Start again from"
          value={formatRelativeDate(date, nowMs, locale)}
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      <DateTimePicker
        isVisible={isPickerOpen}
        mode="date"
        value={date}
        minimumDate={startAt}
        maximumDate={latestDate}
        onConfirm={newDate => {
          setIsPickerOpen(false);
          setPickedDate(newDate);
        }}
        onCancel={() => setIsPickerOpen(false)}
      />
    </Sheet>
  );
}
