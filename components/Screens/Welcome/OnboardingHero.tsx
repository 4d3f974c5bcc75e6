import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../Controls';

interface Props {
  artwork: ReactNode;
  title: string;
  message: string;
  isTitleOnly?: boolean;
}

/** On a shorter screen the artwork would push the screen's content out of view. */
const MIN_ARTWORK_WINDOW_HEIGHT = 760;

export function OnboardingHero({artwork, title, message, isTitleOnly}: Props) {
  const isTall = useWindowDimensions().height >= MIN_ARTWORK_WINDOW_HEIGHT;
  return (
    <View style={styles.hero}>
      {isTall && !isTitleOnly && <View style={styles.artwork}>{artwork}</View>}
      <AppText role="heading" variant="title" tone="onGradient" isCentered>
        {title}
      </AppText>
      {!isTitleOnly && (
        <AppText tone="onGradient" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {gap: 8, paddingHorizontal: 8},
  artwork: {alignItems: 'center', marginTop: 28, marginBottom: 10},
  message: {alignSelf: 'center', maxWidth: 320, marginBottom: 12},
});
