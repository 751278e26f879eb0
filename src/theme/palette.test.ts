import { DARK_PALETTE, LIGHT_PALETTE } from './palette';
import { SITE_COLORS } from './siteColors';
import { TONE_COLOR_NAMES } from './tones';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLOR_PAIRS = [
  ...['text', 'textMuted', 'accent', 'error'].flatMap(foreground =>
    ['background', 'surface', 'selected'].map(background => ({ foreground, background })),
  ),
  ...Object.values(TONE_COLOR_NAMES),
  { foreground: 'text', background: 'raisedSurface' },
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'onError', background: 'error' },
  { foreground: 'inverseText', background: 'inverseSurface' },
  { foreground: 'inverseAccent', background: 'inverseSurface' },
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s palette', (_name, palette) => {
  test('every text color has enough contrast on its backgrounds', () => {
    const failingPairs = TEXT_COLOR_PAIRS.filter(
      ({ foreground, background }) => getContrast(palette[foreground], palette[background]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });
});

test('every site tile has enough contrast', () => {
  const contrasts = SITE_COLORS.map(({ foreground, background }) => getContrast(foreground, background));

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
