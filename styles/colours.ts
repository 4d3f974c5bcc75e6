export const LIGHT_COLOURS = {
  background: '#F3F5F9',
  sheet: '#F3F5F9',
  surface: '#FFFFFF',
  fill: '#E6EAF1',
  /** Selected segment, drawn on `fill`. */
  raised: '#FFFFFF',
  border: '#E5E7EB',
  fieldBorder: '#D5DAE3',
  switchTrack: '#C4CBD7',
  switchThumb: '#FFFFFF',
  text: '#111827',
  textSecondary: '#5B6472',
  primary: '#003470',
  onPrimary: '#FFFFFF',
  primaryTint: '#1D4ED81A',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  dangerTint: '#FDE8E8',
  warning: '#713F12',
  warningTint: '#FEF3C7',
  inverse: '#111827',
  onInverse: '#FFFFFF',
  inverseAction: '#93C5FD',
  backdrop: '#0A0F1A80',
};

export type Colours = typeof LIGHT_COLOURS;

export const DARK_COLOURS: Colours = {
  background: '#0A0F1A',
  sheet: '#0E1422',
  surface: '#161D2C',
  fill: '#222B3D',
  raised: '#3A465F',
  border: '#263044',
  fieldBorder: '#333F57',
  switchTrack: '#3A465F',
  switchThumb: '#CBD5E1',
  text: '#F3F4F6',
  textSecondary: '#9CA3AF',
  primary: '#93C5FD',
  onPrimary: '#0A0F1A',
  primaryTint: '#93C5FD26',
  danger: '#FCA5A5',
  onDanger: '#0A0F1A',
  dangerTint: '#3A1D26',
  warning: '#FCD34D',
  warningTint: '#332A14',
  inverse: '#F3F4F6',
  onInverse: '#111827',
  inverseAction: '#1D4ED8',
  backdrop: '#000000A6',
};

/** Colours drawn on a palette gradient; equal in light and dark mode. */
export const GRADIENT_COLOURS = {
  text: '#FFFFFF',
  fill: '#FFFFFF24',
  track: '#FFFFFF38',
  shade: '#00000029',
  gold: '#FCD34D',
};

export const CONFETTI_COLOURS = [
  '#FCD34D',
  '#5EEAD4',
  '#FDA4AF',
  '#FFFFFF',
  '#93C5FD',
  '#FDBA74',
] as const;
