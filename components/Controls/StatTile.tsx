import {StyleSheet, View} from 'react-native';
import {GRADIENT_COLOURS, MAX_COMPACT_FONT_SCALE, RADII} from '../../styles';
import {AppText} from './AppText';

interface Props {
  value: string;
  label: string;
}

/** A figure on a gradient; tiles share the width of their row equally. */
export function StatTile({value, label}: Props) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${value} ${label}`}
      style={styles.tile}>
      <AppText variant="value" tone="onGradient" allowFontScaling={false}>
        {value}
      </AppText>
      <AppText
        variant="caption"
        tone="onGradient"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 9,
    paddingHorizontal: 2,
    borderRadius: RADII.button,
    backgroundColor: GRADIENT_COLOURS.fill,
  },
});
