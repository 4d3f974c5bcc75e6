import type {ColourName} from '../lib/Domain/appearance';

export interface Palette {
  base: string;
  dark: string;
  light: string;
}

export const PALETTES: Record<ColourName, Palette> = {
  navy: {base: '#1D4ED8', dark: '#003470', light: '#93C5FD'},
  rose: {base: '#D6285A', dark: '#831843', light: '#FDA4AF'},
  orange: {base: '#C2410C', dark: '#7C2D12', light: '#FDBA74'},
  amber: {base: '#A16207', dark: '#713F12', light: '#FCD34D'},
  green: {base: '#15803D', dark: '#14532D', light: '#86EFAC'},
  teal: {base: '#0F766E', dark: '#134E4A', light: '#5EEAD4'},
  violet: {base: '#7C3AED', dark: '#4C1D95', light: '#C4B5FD'},
  slate: {base: '#475569', dark: '#1E293B', light: '#CBD5E1'},
};

/** Appends `opacity`, 0 to 1, to a `#RRGGBB` colour. */
export function applyOpacity(colour: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return colour + alpha.toString(16).padStart(2, '0');
}
