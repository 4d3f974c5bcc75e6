import {StyleSheet, View} from 'react-native';
import {DEFAULT_ICONS} from '../../../lib/Domain/appearance';
import {COUNTER_TYPES} from '../../../lib/Domain/counter';
import {COUNTER_TYPE_LABELS} from '../../../lib/Helpers/counterSummaryHelper';
import {COUNTER_ICONS} from '../../../styles/counterIcons';
import {TileButton} from '../../Controls';
import type {DraftFieldProps} from './useCounterForm';

export function TypePicker({draft, onChange}: DraftFieldProps) {
  return (
    <View role="radiogroup" aria-label="Kind of counter" style={styles.row}>
      {COUNTER_TYPES.map(type => (
        <TileButton
          key={type}
          icon={COUNTER_ICONS[DEFAULT_ICONS[type]]}
          label={COUNTER_TYPE_LABELS[type]}
          colour={draft.colour}
          isSelected={type === draft.type}
          onPress={() => onChange({type})}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
});
