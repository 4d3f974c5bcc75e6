import {StyleSheet, View} from 'react-native';
import {MAX_DISPLAY_FONT_SCALE, RADII, useTheme} from '../../styles';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';

interface Props {
  label: string;
  icon?: IconDefinition;
  trailingIcon?: IconDefinition;
  color?: string;
  backgroundColor?: string;
  isLarge?: boolean;
}

/** A static label, such as a role. Chip is its pressable form. */
export function Pill({
  label,
  icon,
  trailingIcon,
  color,
  backgroundColor,
  isLarge,
}: Props) {
  const {colours} = useTheme();
  return (
    <View
      style={[
        styles.pill,
        isLarge && styles.large,
        {backgroundColor: backgroundColor ?? colours.fill},
      ]}>
      {icon && <Icon icon={icon} size={13} color={color ?? colours.text} />}
      <AppText
        variant={isLarge ? 'label' : 'captionStrong'}
        color={color}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && (
        <Icon
          icon={trailingIcon}
          size={13}
          color={color ?? colours.textSecondary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 11,
    paddingVertical: 5,
    borderRadius: RADII.pill,
  },
  large: {paddingHorizontal: 13, paddingVertical: 8},
  label: {flexShrink: 1},
});
