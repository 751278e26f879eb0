import type { ColorName, Palette } from './palette';

export type Tone = 'accent' | 'neutral' | 'warning' | 'error';

export const TONE_COLOR_NAMES: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  accent: { background: 'accentContainer', foreground: 'onAccentContainer' },
  neutral: { background: 'neutralContainer', foreground: 'textMuted' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
};

export function getToneColors(colors: Palette, tone: Tone) {
  const { background, foreground } = TONE_COLOR_NAMES[tone];
  return { background: colors[background], foreground: colors[foreground] };
}
