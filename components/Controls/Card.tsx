import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles, RADII, SCREEN_MARGIN} from '../../styles';
import {Separator} from './Separator';

interface Props {
  children: ReactNode;
  /** Pads free-form content. Otherwise each child is a row, with separators between. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({children, isPadded, style}: Props) {
  const styles = useStyles();
  if (isPadded) {
    return <View style={[styles.card, styles.padded, style]}>{children}</View>;
  }
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colours}) =>
  StyleSheet.create({
    card: {
      borderRadius: RADII.card,
      overflow: 'hidden',
      backgroundColor: colours.surface,
    },
    padded: {padding: SCREEN_MARGIN, gap: 10},
  }),
);
