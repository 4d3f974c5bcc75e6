import {Platform, type TextStyle} from 'react-native';

export const MONOSPACE_FONT_FAMILY = Platform.select({
  ios: 'Menlo',
  default: 'monospace',
});

export const TYPOGRAPHY = {
  title: {fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.7},
  headline: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '700',
    letterSpacing: -0.4,
  },
  heading: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '600',
    letterSpacing: -0.2,
  },
  subheading: {fontSize: 17, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  label: {fontSize: 15, lineHeight: 20, fontWeight: '600'},
  callout: {fontSize: 15, lineHeight: 20},
  caption: {fontSize: 13, lineHeight: 18},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  value: {
    fontSize: 24,
    lineHeight: 28,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Upper limits of the system's text scaling. Large type scales less, as in system apps. */
export const MAX_BODY_FONT_SCALE = 2;
export const MAX_DISPLAY_FONT_SCALE = 1.3;
/** For labels that share one row, where a word must not break. */
export const MAX_COMPACT_FONT_SCALE = 1.15;
