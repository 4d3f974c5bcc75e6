import {StyleSheet} from 'react-native';
import type {ColourName} from '../../lib/Domain/appearance';
import {MIN_TOUCH_SIZE, useAccentColours} from '../../styles';
import type {IconDefinition} from './Icon';
import {Pill} from './Pill';
import {ScalePressable} from './ScalePressable';

interface Props {
  label: string;
  onPress(): void;
  icon?: IconDefinition;
  /** When defined, the chip is a checkbox. */
  isSelected?: boolean;
  colour?: ColourName;
  isSmall?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  colour,
  isSmall,
  isDisabled,
  'aria-label': ariaLabel = label,
}: Props) {
  const {accent, onAccent} = useAccentColours(colour);
  return (
    <ScalePressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={ariaLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}>
      <Pill
        label={label}
        icon={icon}
        isLarge={!isSmall}
        color={isSelected ? onAccent : undefined}
        backgroundColor={isSelected ? accent : undefined}
      />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
