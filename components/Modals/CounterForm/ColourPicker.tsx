import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {ScrollView, StyleSheet, View} from 'react-native';
import {COLOUR_NAMES} from '../../../lib/Domain/appearance';
import {capitalizeText} from '../../../lib/Helpers/textHelper';
import {
  GRADIENT_COLOURS,
  MIN_TOUCH_SIZE,
  PALETTES,
  RADII,
  SCREEN_MARGIN,
  useAccentColours,
} from '../../../styles';
import {Icon, ScalePressable} from '../../Controls';
import type {DraftFieldProps} from './useCounterForm';

export function ColourPicker({draft, onChange}: DraftFieldProps) {
  const {accent} = useAccentColours(draft.colour);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Colour"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.row}>
      {COLOUR_NAMES.map(colour => {
        const isSelected = colour === draft.colour;
        return (
          <ScalePressable
            key={colour}
            role="radio"
            aria-label={capitalizeText(colour)}
            aria-checked={isSelected}
            pressedScale={0.9}
            onPress={() => onChange({colour})}
            style={[styles.target, isSelected && {borderColor: accent}]}>
            <View
              style={[styles.swatch, {backgroundColor: PALETTES[colour].base}]}>
              {isSelected && (
                <Icon icon={faCheck} size={14} color={GRADIENT_COLOURS.text} />
              )}
            </View>
          </ScalePressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: {flexGrow: 0, marginHorizontal: -SCREEN_MARGIN},
  row: {flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: 11},
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
