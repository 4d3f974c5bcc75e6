import {StyleSheet, View} from 'react-native';
import type {ColourName} from '../../../../lib/Domain/appearance';
import {formatSignedNumber} from '../../../../lib/Helpers/numberHelper';
import {
  applyOpacity,
  MAX_DISPLAY_FONT_SCALE,
  useAccentColours,
  useTheme,
} from '../../../../styles';
import {AppText} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';

export interface Bar {
  label: string;
  value: number;
  isCurrent: boolean;
}

interface Props {
  bars: Bar[];
  /** The axis labels every bar whose index is a multiple of this. */
  labelInterval: number;
  colour: ColourName;
  /** Shown above the baseline when every value is 0. */
  emptyMessage: string;
}

const PLOT_HEIGHT = 60;
const AXIS_HEIGHT = 22;
const MIN_BAR_HEIGHT = 4;
export const CHART_HEIGHT = PLOT_HEIGHT + MIN_BAR_HEIGHT + AXIS_HEIGHT;

/** Positive values rise from a baseline, and negative ones hang from it. */
export function BarChart({bars, labelInterval, colour, emptyMessage}: Props) {
  const locale = useLocale();
  const {colours} = useTheme();
  const {accent} = useAccentColours(colour);
  const values = bars.map(({value}) => value);
  const lowest = Math.min(0, ...values);
  const pointsPerUnit = PLOT_HEIGHT / (Math.max(0, ...values) - lowest || 1);
  const gap = bars.length > 12 ? 3 : 6;
  const description = bars
    .filter(({value}) => value !== 0)
    .map(({label, value}) => `${label} ${formatSignedNumber(value, locale)}`)
    .join(', ');

  function getBarStyle({value, isCurrent}: Bar) {
    const pastColour = value === 0 ? colours.fill : applyOpacity(accent, 0.35);
    return {
      height: MIN_BAR_HEIGHT + Math.abs(value) * pointsPerUnit,
      marginBottom: (Math.min(0, value) - lowest) * pointsPerUnit,
      backgroundColor: isCurrent ? accent : pastColour,
    };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart: ${description || emptyMessage}`}>
      <View style={[styles.plot, {gap}]}>
        {bars.map((bar, index) => (
          <View key={index} style={[styles.bar, getBarStyle(bar)]} />
        ))}
      </View>
      {description === '' && (
        <AppText
          variant="callout"
          tone="secondary"
          isCentered
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          style={styles.emptyMessage}>
          {emptyMessage}
        </AppText>
      )}
      <View style={[styles.axis, {gap}]}>
        {bars
          .filter((_, index) => index % labelInterval === 0)
          .map(({label}, index) => (
            <AppText
              key={index}
              variant="caption"
              tone="secondary"
              allowFontScaling={false}
              numberOfLines={1}
              isCentered={labelInterval === 1}
              style={styles.label}>
              {label}
            </AppText>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    height: PLOT_HEIGHT + MIN_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  emptyMessage: {position: 'absolute', top: 16, left: 0, right: 0},
  bar: {flex: 1, borderRadius: 5},
  axis: {height: AXIS_HEIGHT, flexDirection: 'row', alignItems: 'flex-end'},
  label: {flex: 1, fontSize: 11},
});
