import {StyleSheet, View} from 'react-native';
import type {ColourName} from '../../lib/Domain/appearance';
import type {HapticKind} from '../../lib/Platform/system';
import {
  GRADIENT_COLOURS,
  MIN_TOUCH_SIZE,
  RADII,
  useAccentColours,
  useTheme,
} from '../../styles';
import {Icon, type IconDefinition} from './Icon';
import {ScalePressable} from './ScalePressable';

type Variant =
  'surface' | 'primary' | 'tinted' | 'plain' | 'muted' | 'onGradient';

interface Props {
  icon: IconDefinition;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: Variant;
  colour?: ColourName;
  /** Diameter of the circle. The touch target is never smaller than MIN_TOUCH_SIZE. */
  size?: number;
  haptic?: HapticKind | null;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  colour,
  size = MIN_TOUCH_SIZE,
  haptic,
  isDisabled,
}: Props) {
  const {colours} = useTheme();
  const {accent, onAccent, tint} = useAccentColours(colour);
  const variantColours: Record<
    Variant,
    {color: string; backgroundColor?: string}
  > = {
    surface: {color: accent, backgroundColor: colours.surface},
    primary: {color: onAccent, backgroundColor: accent},
    tinted: {color: accent, backgroundColor: tint},
    plain: {color: accent},
    muted: {color: colours.textSecondary},
    onGradient: {
      color: GRADIENT_COLOURS.text,
      backgroundColor: GRADIENT_COLOURS.fill,
    },
  };
  const {color, backgroundColor} = variantColours[variant];
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      haptic={haptic}
      pressedScale={0.9}
      onPress={() => onPress()}
      style={styles.target}>
      <View
        style={[styles.circle, {width: size, height: size, backgroundColor}]}>
        <Icon icon={icon} size={Math.round(size * 0.4)} color={color} />
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
