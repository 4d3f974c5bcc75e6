import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {ColourName} from '../../lib/Domain/appearance';
import {
  BUTTON_HEIGHT,
  GRADIENT_COLOURS,
  MIN_TOUCH_SIZE,
  RADII,
  useAccentColours,
  useTheme,
} from '../../styles';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';
import {ScalePressable} from './ScalePressable';

type Variant = 'primary' | 'tinted' | 'text' | 'destructive' | 'onGradient';

interface Props {
  label: string;
  onPress(): void;
  variant?: Variant;
  /** Replaces the primary colour with a counter's accent. */
  colour?: ColourName;
  icon?: IconDefinition;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  colour,
  icon,
  isCompact,
  isBusy = false,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  style,
}: Props) {
  const {colours} = useTheme();
  const {accent, onAccent, tint, onTint} = useAccentColours(colour);
  const variantColours: Record<
    Variant,
    {color: string; backgroundColor?: string}
  > = {
    primary: {color: onAccent, backgroundColor: accent},
    tinted: {color: onTint, backgroundColor: tint},
    text: {color: onTint},
    destructive: {color: colours.onDanger, backgroundColor: colours.danger},
    onGradient: {
      color: GRADIENT_COLOURS.text,
      backgroundColor: GRADIENT_COLOURS.shade,
    },
  };
  const {color, backgroundColor} = variantColours[variant];
  const isSmall = isCompact || backgroundColor === undefined;
  return (
    <ScalePressable
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isDimmed={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        {backgroundColor},
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && (
        <Icon icon={icon} size={isCompact ? 14 : 16} color={color} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'subheading'}
        color={color}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  small: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderRadius: RADII.field,
  },
  label: {flexShrink: 1},
});
