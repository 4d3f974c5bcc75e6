import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SHORT_WINDOW_HEIGHT} from '../../../styles';
import {AppText} from '../../Controls';

interface Props {
  artwork: ReactNode;
  title: string;
  message: string;
  isTitleOnly?: boolean;
}

export function OnboardingHero({artwork, title, message, isTitleOnly}: Props) {
  const isTall = useWindowDimensions().height >= SHORT_WINDOW_HEIGHT;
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
  hero: {gap: 8},
  artwork: {alignItems: 'center', marginTop: 28, marginBottom: 10},
  message: {alignSelf: 'center', maxWidth: 320, marginBottom: 12},
});
