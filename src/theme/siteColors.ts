export const SITE_COLORS = [
  { background: '#DBEAFE', foreground: '#1D4ED8' },
  { background: '#FFEDD5', foreground: '#9A3412' },
  { background: '#CFFAFE', foreground: '#155E75' },
  { background: '#EDE9FE', foreground: '#6D28D9' },
  { background: '#FCE7F3', foreground: '#9D174D' },
  { background: '#FEF9C3', foreground: '#854D0E' },
  { background: '#E0E7FF', foreground: '#3730A3' },
];

/** Returns the same colors for the same `host`. None is green, which marks folders. */
export function getSiteColors(host: string) {
  let colorIndex = 0;
  for (let index = 0; index < host.length; index++) {
    colorIndex = (colorIndex * 31 + host.charCodeAt(index)) % SITE_COLORS.length;
  }
  return SITE_COLORS[colorIndex];
}
