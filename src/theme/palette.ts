export const LIGHT_PALETTE = {
  background: '#F6F8F7',
  surface: '#FFFFFF',
  /** The selected segment of a segmented control. */
  raisedSurface: '#FFFFFF',
  selected: '#E5FCF0',
  accent: '#047857',
  /** For switches, progress and focus only: text on it lacks contrast. */
  accentBright: '#10B981',
  accentContainer: '#D1FAE5',
  onAccent: '#FFFFFF',
  onAccentContainer: '#047857',
  text: '#111827',
  textMuted: '#5F6775',
  border: '#E5E7EB',
  divider: '#F0F1F3',
  /** Unchecked marks, switch tracks and drag handles. */
  control: '#878F9C',
  switchThumb: '#FFFFFF',
  neutralContainer: '#EAECEF',
  error: '#B91C1C',
  errorContainer: '#FEE2E2',
  onError: '#FFFFFF',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  inverseSurface: '#111827',
  inverseText: '#F9FAFB',
  inverseAccent: '#6EE7B7',
  scrim: '#0000006B',
};

export type Palette = Readonly<typeof LIGHT_PALETTE>;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: '#0B110D',
  surface: '#15201A',
  raisedSurface: '#2E4A3B',
  selected: '#0E372B',
  accent: '#34D399',
  accentBright: '#34D399',
  accentContainer: '#064E3B',
  onAccent: '#0B110D',
  onAccentContainer: '#34D399',
  text: '#F9FAFB',
  textMuted: '#9CA3AF',
  border: '#273F32',
  divider: '#1F3127',
  control: '#6B7A72',
  switchThumb: '#FFFFFF',
  neutralContainer: '#1D2C24',
  error: '#F87171',
  errorContainer: '#3B1414',
  onError: '#0B110D',
  warning: '#FCD34D',
  warningContainer: '#3A2A08',
  inverseSurface: '#F9FAFB',
  inverseText: '#111827',
  inverseAccent: '#047857',
  scrim: '#00000099',
};

/** The logo is the same in both themes. */
export const LOGO_COLORS = { background: '#047857', foreground: '#FFFFFF' };
