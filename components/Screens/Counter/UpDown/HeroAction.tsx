import {StyleSheet} from 'react-native';
import {
  GRADIENT_COLOURS,
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
} from '../../../../styles';
import {
  AppText,
  Icon,
  ScalePressable,
  type IconDefinition,
} from '../../../Controls';

interface Props {
  label: string;
  icon: IconDefinition;
  onPress(): void;
}

export function HeroAction({label, icon, onPress}: Props) {
  return (
    <ScalePressable
      aria-label={label}
      pressedScale={0.92}
      onPress={() => onPress()}
      style={styles.action}>
      <Icon icon={icon} size={16} color={GRADIENT_COLOURS.text} />
      <AppText
        variant="captionStrong"
        tone="onGradient"
        isCentered
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 5,
    paddingTop: 4,
  },
});
