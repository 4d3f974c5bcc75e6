import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE} from '../../styles';
import {AppText} from './AppText';

interface Props {
  title?: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function NavigationBar({title, left, right}: Props) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{left}</View>
      {title ? (
        <AppText
          role="heading"
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          isCentered
          style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE + 12,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  side: {flex: 1, minWidth: 84, flexDirection: 'row'},
  right: {justifyContent: 'flex-end'},
  title: {flexShrink: 1},
});
