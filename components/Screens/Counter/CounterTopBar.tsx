import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CounterInfo} from '../../../lib/Domain/counter';
import {MAX_DISPLAY_FONT_SCALE, PALETTES, SCREEN_MARGIN} from '../../../styles';
import {AppText, IconButton} from '../../Controls';
import {UnsentCount} from './UnsentCount';

interface Props {
  counter: CounterInfo;
  exit: 'back' | 'close';
  onExit(): void;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

const EXIT_BUTTONS = {
  back: {icon: faChevronLeft, label: 'Back'},
  close: {icon: faXmark, label: 'Close'},
};

export function CounterTopBar({counter, exit, onExit, children}: Props) {
  const backgroundColor = PALETTES[counter.colour].base;
  return (
    <View style={[styles.bar, {backgroundColor}]}>
      <IconButton
        {...EXIT_BUTTONS[exit]}
        variant="onGradient"
        onPress={onExit}
      />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="subheading"
          tone="onGradient"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
          {counter.name}
        </AppText>
        <UnsentCount counterId={counter.id} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
  },
  titles: {flex: 1, paddingLeft: 4},
});
