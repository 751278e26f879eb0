/** One of each hue, so that two tiles are either alike or clearly different. None is green, which marks folders. */
export const SITE_COLORS = [
  { background: '#CFE2FF', foreground: '#1E40AF' },
  { background: '#FFE0BA', foreground: '#9A3412' },
  { background: '#BDF3F3', foreground: '#155E75' },
  { background: '#EFD7FF', foreground: '#6B21A8' },
  { background: '#FFD6DE', foreground: '#9F1239' },
  { background: '#FDF3AE', foreground: '#854D0E' },
  { background: '#E7E3DF', foreground: '#44403C' },
];

const DARK_COVER_ALPHA_HEX = '29';

/** Returns the same colors for the same `host`, whatever its port. */
export function getSiteColors(host: string) {
  const hostname = host.replace(/:\d+$/, '');
  let colorIndex = 0;
  for (let index = 0; index < hostname.length; index++) {
    colorIndex = (colorIndex * 33 + hostname.charCodeAt(index)) % SITE_COLORS.length;
  }
  return SITE_COLORS[colorIndex];
}

/** Returns the colors of a large area around the tile of `host`. In the dark theme, it is only tinted. */
export function getCoverColors(host: string, isDark: boolean) {
  const tileColors = getSiteColors(host);
  return isDark
    ? { background: tileColors.background + DARK_COVER_ALPHA_HEX, foreground: tileColors.background }
    : tileColors;
}
