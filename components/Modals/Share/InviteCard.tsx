import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CounterAppearance} from '../../../lib/Domain/counter';
import {LIGHT_COLOURS, RADII} from '../../../styles';
import {AppText, GradientSurface} from '../../Controls';

const QR_TILE_SIZE = 212;

interface Props {
  counter: CounterAppearance;
  /** Shown above the tile. */
  message: string;
  /** Shown below the tile. */
  caption: string;
  /** The QR code, or what stands for it. Drawn on white in both colour schemes. */
  children: ReactNode;
}

export function InviteCard({counter, message, caption, children}: Props) {
  return (
    <GradientSurface
      colour={counter.colour}
      background={counter.background}
      style={styles.card}>
      <AppText variant="heading" tone="onGradient" isCentered>
        {counter.name}
      </AppText>
      <AppText variant="callout" tone="onGradient" isCentered>
        {message}
      </AppText>
      <View style={styles.tile}>{children}</View>
      <AppText variant="caption" tone="onGradient" isCentered>
        {caption}
      </AppText>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  card: {gap: 2, padding: 20, borderRadius: RADII.gradientCard},
  tile: {
    width: QR_TILE_SIZE,
    height: QR_TILE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 12,
    borderRadius: RADII.card,
    backgroundColor: LIGHT_COLOURS.surface,
  },
});
