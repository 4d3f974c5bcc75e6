import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../../styles';
import {AppText} from './AppText';
import {ScreenBody, type ScreenBodyProps} from './ScreenBody';
import {ScreenFrame} from './ScreenFrame';

interface Props extends ScreenBodyProps {
  title: string;
  actions?: ReactNode;
  /** Pinned below the title. */
  banner?: ReactNode;
}

export function TabScreen({title, actions, banner, ...bodyProps}: Props) {
  return (
    <ScreenFrame>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.title}>
          {title}
        </AppText>
        {actions}
      </View>
      {banner}
      <ScreenBody {...bodyProps} hasBottomInset={false} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: {flex: 1},
});
