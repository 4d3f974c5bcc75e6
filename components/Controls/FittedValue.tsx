import {StyleSheet, Text, View} from 'react-native';
import type {ValuePart} from '../../lib/Helpers/counterSummaryHelper';
import {GRADIENT_COLOURS} from '../../styles';
import {estimateTextWidth, fitFontSize} from './fontFitting';
import {useLayoutSize} from './useLayoutSize';

interface Props {
  parts: ValuePart[];
  maxFontSize: number;
}

const UNIT_SCALE = 0.42;
const THIN_SPACE = '\u2009';

/** Large figures with small units on a gradient, such as `42d 6h 18m`, on one line. */
export function FittedValue({parts, maxFontSize}: Props) {
  const [size, handleLayout] = useLayoutSize();
  const spacedParts = parts.map(({text, unit}, index) => ({
    text: index > 0 ? ` ${text}` : text,
    unit: unit ? THIN_SPACE + unit : '',
  }));
  const widthInEm = spacedParts.reduce(
    (width, {text, unit}) =>
      width + estimateTextWidth(text) + estimateTextWidth(unit) * UNIT_SCALE,
    0,
  );
  const fontSize = size
    ? fitFontSize(widthInEm, size.width, maxFontSize)
    : maxFontSize;
  return (
    <View
      onLayout={handleLayout}
      style={[styles.box, {height: Math.ceil(maxFontSize * 1.2)}]}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.value, {fontSize}]}>
        {spacedParts.map(({text, unit}, index) => (
          <Text key={index}>
            {text}
            <Text style={[styles.unit, {fontSize: fontSize * UNIT_SCALE}]}>
              {unit}
            </Text>
          </Text>
        ))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {justifyContent: 'center'},
  value: {
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    color: GRADIENT_COLOURS.text,
  },
  unit: {fontWeight: '600'},
});
