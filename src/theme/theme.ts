import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export interface Theme {
  readonly colors: Palette;
  readonly isDark: boolean;
  readonly direction: 'ltr' | 'rtl';
  readonly isRtl: boolean;
  /** Style fragments to spread. */
  readonly shadows: Record<'card' | 'floating', { boxShadow: string }>;
}

export function createTheme(isDark: boolean, direction: Theme['direction']): Theme {
  return {
    colors: isDark ? DARK_PALETTE : LIGHT_PALETTE,
    isDark,
    direction,
    isRtl: direction === 'rtl',
    shadows: {
      card: { boxShadow: '0 3px 10px rgba(0, 0, 0, 0.04)' },
      floating: { boxShadow: '0 8px 22px rgba(0, 0, 0, 0.16)' },
    },
  };
}
