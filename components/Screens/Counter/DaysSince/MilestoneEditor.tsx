import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColourName} from '../../../../lib/Domain/appearance';
import {
  MAX_MILESTONE_DAYS,
  MAX_MILESTONES,
} from '../../../../lib/Domain/limits';
import {
  readIntegerField,
  type IntegerFieldResult,
} from '../../../../lib/Helpers/integerFieldHelper';
import {formatCount} from '../../../../lib/Helpers/numberHelper';
import {Chip, IconButton, IntegerField} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';

interface Props {
  /** Day counts, ascending. */
  milestones: number[];
  /** Includes a valid number that is typed but not yet added, so that saving keeps it. */
  onChange(milestones: number[]): void;
  colour: ColourName;
}

interface Input {
  text: string;
  days?: number;
  error?: string;
}

const DAY_BOUNDS = {min: 1, max: MAX_MILESTONE_DAYS};

export function MilestoneEditor({milestones, onChange, colour}: Props) {
  const locale = useLocale();
  const [input, setInput] = useState<Input>({text: ''});
  const addedMilestones = milestones.filter(days => days !== input.days);

  function readMilestone(text: string): IntegerFieldResult {
    if (addedMilestones.length >= MAX_MILESTONES) {
      return {error: `You have ${MAX_MILESTONES} milestones. Remove one first`};
    }
    const result = readIntegerField(text, locale, DAY_BOUNDS);
    return addedMilestones.some(days => days === result.value)
      ? {error: "That's already a milestone"}
      : result;
  }

  function changeText(text: string): IntegerFieldResult {
    const result = readMilestone(text);
    const typedMilestones = result.value === undefined ? [] : [result.value];
    setInput({text, days: result.value});
    onChange([...addedMilestones, ...typedMilestones].sort((a, b) => a - b));
    return result;
  }

  function addMilestone() {
    const {error} = changeText(input.text);
    setInput({text: error ? input.text : '', error});
  }

  return (
    <View style={styles.editor}>
      <View style={styles.chips}>
        {addedMilestones.map(days => (
          <Chip
            key={days}
            label={formatCount(days, 'day', locale)}
            aria-label={`Remove ${formatCount(days, 'day', locale)}`}
            trailingIcon={faXmark}
            onPress={() => onChange(milestones.filter(other => other !== days))}
          />
        ))}
      </View>
      <IntegerField
        label="New milestone in days"
        isLabelHidden
        placeholder="Number of days"
        hint="Every anniversary is a milestone too."
        isSigned={false}
        value={input.text}
        error={input.error}
        onChangeText={changeText}
        submitBehavior="submit"
        onSubmitEditing={addMilestone}
        trailing={
          <IconButton
            icon={faPlus}
            label="Add milestone"
            variant="tinted"
            colour={colour}
            size={32}
            onPress={addMilestone}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {gap: 8},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});
