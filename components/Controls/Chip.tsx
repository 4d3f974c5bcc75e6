import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../styles';
import type {IconDefinition} from './Icon';
import {Pill} from './Pill';
import {ScalePressable} from './ScalePressable';

interface Props {
  label: string;
  onPress(): void;
  icon?: IconDefinition;
  trailingIcon?: IconDefinition;
  isSmall?: boolean;
  /** Defaults to `label`. */
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSmall,
  'aria-label': ariaLabel = label,
}: Props) {
  return (
    <ScalePressable
      aria-label={ariaLabel}
      onPress={() => onPress()}
      style={styles.target}>
      <Pill
        label={label}
        icon={icon}
        trailingIcon={trailingIcon}
        isLarge={!isSmall}
      />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: 3,
  },
});
