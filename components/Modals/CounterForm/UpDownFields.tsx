import {StyleSheet, View} from 'react-native';
import {DEFAULT_NUMBER_FIELDS} from '../../../lib/Helpers/counterDraftHelper';
import type {NumberField} from '../../../lib/Helpers/draftValidationHelper';
import {SECTION_GAP} from '../../../styles';
import {Card, IntegerField, useIsStackedLayout} from '../../Controls';
import type {DraftFieldProps} from './useCounterForm';

const FIELD_ROWS: {field: NumberField; label: string}[][] = [
  [
    {field: 'startValue', label: 'Start value'},
    {field: 'step', label: 'Step'},
  ],
  [
    {field: 'min', label: 'Minimum'},
    {field: 'max', label: 'Maximum'},
  ],
  [{field: 'target', label: 'Target'}],
];

/** Longer text takes a whole row, so that every digit stays visible. */
const MAX_HALF_WIDTH_LENGTH = 8;

export function UpDownFields({draft, errors, onChange}: DraftFieldProps) {
  const isStacked = useIsStackedLayout();
  return (
    <Card isPadded style={styles.card}>
      {FIELD_ROWS.map((fields, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {fields.map(({field, label}) => (
            <IntegerField
              key={field}
              label={label}
              value={draft[field]}
              placeholder={DEFAULT_NUMBER_FIELDS[field] || 'None'}
              error={errors[field]}
              isSigned={field !== 'step'}
              onChangeText={text => onChange({[field]: text})}
              containerStyle={
                isStacked || draft[field].length > MAX_HALF_WIDTH_LENGTH
                  ? styles.fullWidth
                  : styles.halfWidth
              }
            />
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SECTION_GAP},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SECTION_GAP},
  halfWidth: {flexGrow: 1, flexBasis: '40%'},
  fullWidth: {flexBasis: '100%'},
});
