import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles, RADII, SCREEN_MARGIN} from '../../styles';
import {Separator} from './Separator';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card inside a virtualized list, including the screen margins. */
export function CardSegment({isFirst, isLast, children}: Props) {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isFirst && (
        <View style={styles.separator}>
          <Separator />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colours}) =>
  StyleSheet.create({
    segment: {
      marginHorizontal: SCREEN_MARGIN,
      overflow: 'hidden',
      backgroundColor: colours.surface,
    },
    // Out of the layout: FlashList ignores a one-point change in a recycled row's height.
    separator: {position: 'absolute', top: 0, left: 0, right: 0},
    first: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
    last: {
      borderBottomLeftRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
    },
  }),
);
