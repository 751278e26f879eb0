export const SPACING = { gutter: 20, gap: 14, cardPadding: 16 } as const;

export const RADIUS = { card: 24, sheet: 28, banner: 18, tile: 12, pill: 999 } as const;

export const SIZE = { row: 62, button: 52, field: 48, touchTarget: 44, tile: 40 } as const;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
export const TRANSITION_MS = 200;

/** The largest text scale of controls whose labels share one line. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

export const TYPOGRAPHY = {
  screenTitle: { fontSize: 28, fontWeight: '800' },
  sheetTitle: { fontSize: 20, fontWeight: '800' },
  label: { fontSize: 16, lineHeight: 23, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  secondary: { fontSize: 13, lineHeight: 19 },
  secondaryStrong: { fontSize: 13, lineHeight: 19, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 18, fontWeight: '700' },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
