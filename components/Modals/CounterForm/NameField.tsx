import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_COUNTER_NAME_LENGTH} from '../../../lib/Domain/limits';
import {getDraftIcon} from '../../../lib/Helpers/counterDraftHelper';
import {COUNTER_ICONS} from '../../../styles/counterIcons';
import {IconTile, ScalePressable, TextField} from '../../Controls';
import {getIconLabel, IconSheet} from './IconSheet';
import type {DraftFieldProps} from './useCounterForm';

const ICON_TILE_SIZE = 52;
/** The length counter appears as the name nears its limit. */
const COUNTER_THRESHOLD = MAX_COUNTER_NAME_LENGTH - 15;

export function NameField({draft, errors, onChange}: DraftFieldProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const icon = getDraftIcon(draft);
  const isNearLimit = draft.name.length > COUNTER_THRESHOLD;
  return (
    <View style={styles.row}>
      <TextField
        label="Name"
        isLabelHidden
        placeholder="Name"
        value={draft.name}
        onChangeText={name => onChange({name})}
        error={errors.name}
        maxCodePoints={isNearLimit ? MAX_COUNTER_NAME_LENGTH : undefined}
        autoCapitalize="sentences"
        enterKeyHint="done"
        containerStyle={styles.field}
      />
      <ScalePressable
        aria-label={`Icon, ${getIconLabel(icon)}`}
        onPress={() => setIsSheetVisible(true)}>
        <IconTile
          icon={COUNTER_ICONS[icon]}
          colour={draft.colour}
          size={ICON_TILE_SIZE}
        />
      </ScalePressable>
      <IconSheet
        isVisible={isSheetVisible}
        value={icon}
        colour={draft.colour}
        onSelect={selected => onChange({icon: selected})}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 8},
  field: {flex: 1},
});
