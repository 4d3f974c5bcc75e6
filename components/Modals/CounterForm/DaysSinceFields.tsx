import {StyleSheet, View} from 'react-native';
import {getLocalDate} from '../../../lib/Domain/calendarDate';
import {CARD_PADDING} from '../../../styles';
import {AppText, Card} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';
import {useNow} from '../../Hooks/useNow';
import {MilestoneEditor} from '../../Screens/Counter/DaysSince/MilestoneEditor';
import {DateRow} from './DateRow';
import {PickerChip} from './PickerChip';
import type {DraftFieldProps} from './useCounterForm';

export function DaysSinceFields({draft, errors, onChange}: DraftFieldProps) {
  const today = getLocalDate(useNow(), useLocale().timeZone);
  return (
    <Card>
      <DateRow label="Started" error={errors.startAt}>
        <PickerChip
          label="Start date"
          mode="date"
          value={draft.startAt}
          maximumDate={today}
          onChange={startAt => onChange({startAt})}
        />
      </DateRow>
      <View style={styles.milestones}>
        <AppText variant="label">Milestones</AppText>
        <MilestoneEditor
          milestones={draft.milestones}
          colour={draft.colour}
          onChange={milestones => onChange({milestones})}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  milestones: {gap: 4, padding: CARD_PADDING},
});
