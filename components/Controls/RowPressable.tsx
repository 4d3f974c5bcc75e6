import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {createThemedStyles, DISABLED_OPACITY} from '../../styles';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A full-width button that highlights while pressed. */
export function RowPressable({style, ...pressableProps}: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({colours}) =>
  StyleSheet.create({
    pressed: {backgroundColor: colours.fill},
    disabled: {opacity: DISABLED_OPACITY},
  }),
);
