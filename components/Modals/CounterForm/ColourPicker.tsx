import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {COLOUR_NAMES} from '../../../lib/Domain/appearance';
import {capitalizeText} from '../../../lib/Helpers/textHelper';
import {
  GRADIENT_COLOURS,
  MIN_TOUCH_SIZE,
  PALETTES,
  RADII,
  useAccentColours,
} from '../../../styles';
import {Icon, ScalePressable} from '../../Controls';
import type {DraftFieldProps} from './useCounterForm';

const SINGLE_ROW_WIDTH = COLOUR_NAMES.length * MIN_TOUCH_SIZE;

export function ColourPicker({draft, onChange}: DraftFieldProps) {
  const {accent} = useAccentColours(draft.colour);
  const fitsOneRow = useWindowDimensions().width >= SINGLE_ROW_WIDTH;
  return (
    <View
      role="radiogroup"
      aria-label="Colour"
      style={fitsOneRow ? styles.row : styles.grid}>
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
            style={[styles.cell, !fitsOneRow && styles.gridCell]}>
            <View style={[styles.ring, isSelected && {borderColor: accent}]}>
              <View
                style={[
                  styles.swatch,
                  {backgroundColor: PALETTES[colour].base},
                ]}>
                {isSelected && (
                  <Icon
                    icon={faCheck}
                    size={14}
                    color={GRADIENT_COLOURS.text}
                  />
                )}
              </View>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center'},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {flexGrow: 1, alignItems: 'center'},
  gridCell: {width: '25%'},
  ring: {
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
