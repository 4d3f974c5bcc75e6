import {useColorScheme} from 'react-native';
import type {ColourName} from '../lib/Domain/appearance';
import {DARK_COLOURS, LIGHT_COLOURS, type Colours} from './colours';
import {applyOpacity, PALETTES} from './palettes';

export interface Theme {
  isDark: boolean;
  colours: Colours;
}

const LIGHT_THEME: Theme = {isDark: false, colours: LIGHT_COLOURS};
const DARK_THEME: Theme = {isDark: true, colours: DARK_COLOURS};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles<Styles>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = createStyles(LIGHT_THEME);
  const darkStyles = createStyles(DARK_THEME);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

export interface AccentColours {
  accent: string;
  onAccent: string;
  tint: string;
  /** Text on `tint`, where `accent` has less than 4.5:1 contrast. */
  onTint: string;
}

/** Returns the app's primary colours when `colour` is undefined. */
export function getAccentColours(
  {isDark, colours}: Theme,
  colour?: ColourName,
): AccentColours {
  if (colour === undefined) {
    return {
      accent: colours.primary,
      onAccent: colours.onPrimary,
      tint: colours.primaryTint,
      onTint: colours.primary,
    };
  }
  const {base, dark, light} = PALETTES[colour];
  const accent = isDark ? light : base;
  return {
    accent,
    onAccent: colours.onPrimary,
    tint: applyOpacity(accent, isDark ? 0.15 : 0.11),
    onTint: isDark ? light : dark,
  };
}

export function useAccentColours(colour?: ColourName): AccentColours {
  return getAccentColours(useTheme(), colour);
}
