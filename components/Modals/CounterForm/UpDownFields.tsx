import {StyleSheet, View} from 'react-native';
import {DEFAULT_NUMBER_FIELDS} from '../../../lib/Helpers/counterDraftHelper';
import type {NumberField} from '../../../lib/Helpers/draftValidationHelper';
import {SECTION_GAP} from '../../../styles';
import {Card, IntegerField} from '../../Controls';
import type {DraftFieldProps} from './useCounterForm';

const FIELDS: {field: NumberField; label: string}[] = [
  {field: 'startValue', label: 'Start value'},
  {field: 'step', label: 'Step'},
  {field: 'min', label: 'Minimum'},
  {field: 'max', label: 'Maximum'},
  {field: 'target', label: 'Target'},
];

/** Longer text takes a whole row, so that every digit stays visible. */
const MAX_HALF_WIDTH_LENGTH = 8;

export function UpDownFields({draft, errors, onChange}: DraftFieldProps) {
  return (
    <Card isPadded>
      <View style={styles.grid}>
        {FIELDS.map(({field, label}) => (
          <IntegerField
            key={field}
            label={label}
            value={draft[field]}
            placeholder={DEFAULT_NUMBER_FIELDS[field] || 'None'}
            error={errors[field]}
            isSigned={field !== 'step'}
            onChangeText={text => onChange({[field]: text})}
            containerStyle={
              draft[field].length > MAX_HALF_WIDTH_LENGTH
                ? styles.fullWidth
                : styles.halfWidth
            }
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SECTION_GAP},
  halfWidth: {flexGrow: 1, flexBasis: '40%'},
  fullWidth: {flexBasis: '100%'},
});
