import type { Emulation } from '../domain/browser/emulation';
import { isolateLeftToRight } from './bidi';
import { i18n } from './i18n';

export function getEmulationName(emulation: Emulation): string {
  return 'name' in emulation ? emulation.name : i18n.t(`emulations.presets.${emulation.id}`);
}

/** Returns "1280 × 800", with the width on the left in every language. */
export function formatEmulationSize({ width, height }: Emulation): string {
  return isolateLeftToRight(`${width} × ${height}`);
}
