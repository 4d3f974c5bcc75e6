import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../styles';

export type {IconDefinition};

interface Props {
  icon: IconDefinition;
  size?: number;
  /** Defaults to the primary colour. */
  color?: string;
}

/** Decorative: the control that contains it carries the label. */
export const Icon = memo(function IconView({icon, size = 18, color}: Props) {
  const {colours} = useTheme();
  return (
    <View aria-hidden>
      <FontAwesomeIcon
        icon={icon}
        size={size}
        color={color ?? colours.primary}
      />
    </View>
  );
});
