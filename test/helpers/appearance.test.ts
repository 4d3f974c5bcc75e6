import {createBackgroundLayers} from '../../components/Controls/Backgrounds/backgroundLayers';
import {BACKGROUND_NAMES} from '../../lib/Domain/appearance';
import {
  DARK_COLOURS,
  GRADIENT_COLOURS,
  LIGHT_COLOURS,
} from '../../styles/colours';
import {applyOpacity, PALETTES} from '../../styles/palettes';

const MIN_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;

/** Returns the `#RRGGBB` result of drawing `#RRGGBBAA` `overlay` on `background`. */
function blendColours(overlay: string, background: string): string {
  const readByte = (colour: string, offset: number) =>
    parseInt(colour.slice(offset, offset + 2), 16);
  const alpha = readByte(overlay, 7) / 255;
  const channels = [1, 3, 5].map(offset =>
    Math.round(
      readByte(overlay, offset) * alpha +
        readByte(background, offset) * (1 - alpha),
    ),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** WCAG relative luminance of a `#RRGGBB` colour. */
function getLuminance(colour: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(colour.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(...colours: [string, string]): number {
  const luminances = colours.map(colour => getLuminance(colour) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', LIGHT_COLOURS, 'base'],
  ['dark', DARK_COLOURS, 'light'],
] as const)('text contrast in %s mode', (_scheme, colours, accentShade) => {
  test.each([
    ['textSecondary', 'background'],
    ['textSecondary', 'surface'],
    ['textSecondary', 'fill'],
    ['primary', 'fill'],
    ['onPrimary', 'primary'],
    ['onDanger', 'danger'],
    ['danger', 'dangerTint'],
    ['warning', 'warningTint'],
    ['inverseAction', 'inverse'],
  ] as const)('%s on %s', (foreground, background) => {
    expect(
      getContrast(colours[foreground], colours[background]),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(Object.entries(PALETTES))(
    'the %s accent on a card',
    (_name, palette) => {
      expect(
        getContrast(palette[accentShade], colours.surface),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );
});

describe.each(Object.entries(PALETTES))(
  'contrast on the %s gradient',
  (_name, {base, dark}) => {
    const {text, fill, gold} = GRADIENT_COLOURS;

    test('text on the lightest end', () => {
      expect(getContrast(text, base)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    // Stat tiles and step buttons lie in the lower half of a hero.
    test('text on a translucent tile at the midpoint', () => {
      const midpoint = blendColours(applyOpacity(dark, 0.5), base);
      expect(
        getContrast(text, blendColours(fill, midpoint)),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    test('an icon on a translucent button at the lightest end', () => {
      expect(
        getContrast(text, blendColours(fill, base)),
      ).toBeGreaterThanOrEqual(MIN_ICON_CONTRAST);
    });

    test('a gold icon on the lightest end', () => {
      expect(getContrast(gold, base)).toBeGreaterThanOrEqual(MIN_ICON_CONTRAST);
    });
  },
);

describe.each(BACKGROUND_NAMES.filter(name => name !== 'plain'))(
  'the %s background',
  name => {
    test.each([
      [358, 94],
      [100, 72],
      [390, 844],
      [844, 390],
    ])('has valid paths at %i x %i', (width, height) => {
      const paths = createBackgroundLayers(name, {width, height}).map(
        ({path}) => path,
      );
      expect(paths.join('')).toMatch(/^M[MLAQCZ\d .-]+Z$/);
    });
  },
);
