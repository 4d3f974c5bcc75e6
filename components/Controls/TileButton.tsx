import {StyleSheet} from 'react-native';
import type {ColourName} from '../../lib/Domain/appearance';
import {
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  RADII,
  useAccentColours,
  useTheme,
} from '../../styles';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';
import {ScalePressable} from './ScalePressable';

interface Props {
  icon: IconDefinition;
  label: string;
  onPress(): void;
  /** When defined, the tile is a radio button. */
  isSelected?: boolean;
  colour?: ColourName;
}

/** An icon above a label; tiles share the width of their row equally. */
export function TileButton({icon, label, onPress, isSelected, colour}: Props) {
  const styles = useStyles();
  const {colours} = useTheme();
  const {accent, tint, onTint} = useAccentColours(colour);
  const color = isSelected === false ? colours.textSecondary : onTint;
  return (
    <ScalePressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.tile,
        isSelected && {backgroundColor: tint, borderColor: accent},
      ]}>
      <Icon icon={icon} size={20} color={isSelected ? accent : color} />
      <AppText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        isCentered>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({colours}) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      minHeight: 72,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingVertical: 6,
      borderRadius: RADII.card,
      borderWidth: 2,
      borderColor: colours.surface,
      backgroundColor: colours.surface,
    },
  }),
);
