import {StyleSheet, View} from 'react-native';
import type {ColourName} from '../../lib/Domain/appearance';
import {
  GRADIENT_COLOURS,
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  PALETTES,
  RADII,
  useTheme,
} from '../../styles';
import {AppText} from './AppText';
import {ScalePressable} from './ScalePressable';
import {getTabProps} from './screenReader';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
  /** Palette of the gradient that the control is drawn on. */
  gradientColour?: ColourName;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  gradientColour,
}: Props<Value>) {
  const {colours} = useTheme();
  const appearance = gradientColour
    ? {
        track: undefined,
        thumb: GRADIENT_COLOURS.text,
        selectedText: PALETTES[gradientColour].dark,
        text: GRADIENT_COLOURS.text,
        borderRadius: RADII.pill,
      }
    : {
        track: colours.fill,
        thumb: colours.raised,
        selectedText: colours.text,
        text: colours.textSecondary,
        borderRadius: RADII.field - 3,
      };
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, {backgroundColor: appearance.track}]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            {...getTabProps(index, options.length)}
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View
              style={[
                styles.thumb,
                {borderRadius: appearance.borderRadius},
                isSelected && {backgroundColor: appearance.thumb},
              ]}>
              <AppText
                variant="label"
                color={isSelected ? appearance.selectedText : appearance.text}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                isCentered>
                {option.label}
              </AppText>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: RADII.field},
  segment: {flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3},
  thumb: {
    flexGrow: 1,
    overflow: 'hidden',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
});
