import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {BackgroundName, ColourName} from '../../lib/Domain/appearance';
import {PALETTES, RADII, SCREEN_MARGIN, SECTION_GAP} from '../../styles';
import {GradientSurface} from './GradientSurface';

interface Props {
  colour: ColourName;
  background?: BackgroundName;
  children: ReactNode;
}

const OVERSCROLL_HEIGHT = 1000;

/** The gradient at the top of a screen whose ScreenFrame has the same `heroColour`. */
export function HeroHeader({colour, background, children}: Props) {
  return (
    <View style={styles.container}>
      <View
        style={[styles.overscroll, {backgroundColor: PALETTES[colour].base}]}
      />
      <GradientSurface
        colour={colour}
        background={background}
        isVertical
        style={styles.surface}>
        {children}
      </GradientSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {marginBottom: SECTION_GAP},
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT + 1,
  },
  surface: {
    gap: SECTION_GAP,
    padding: SCREEN_MARGIN,
    paddingTop: 8,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
});
