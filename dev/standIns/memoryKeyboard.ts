import type { KeyboardService } from '../../src/services/platform/KeyboardService';
import { createEmitter } from './emitter';

export interface MemoryKeyboard extends KeyboardService {
  /** Returns whether `combo` was consumed. */
  press(combo: string): boolean;
}

export function createMemoryKeyboard(): MemoryKeyboard {
  const comboEmitter = createEmitter<string>();
  const activityEmitter = createEmitter();
  let boundCombos: readonly string[] = [];
  return {
    bindCombos(combos) {
      boundCombos = combos;
    },
    watchCombos: comboEmitter.subscribe,
    watchKeyActivity: activityEmitter.subscribe,
    press(combo) {
      const isBound = boundCombos.includes(combo);
      activityEmitter.emit();
      if (isBound) {
        comboEmitter.emit(combo);
      }
      return isBound;
    },
  };
}
