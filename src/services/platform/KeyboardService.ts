/** The hardware keyboard. A combo has the format of `formatCombo`, such as `Ctrl+Shift+KeyT`. */
export interface KeyboardService {
  /** Replaces the combos that are taken from the focused page or field. Every other key still reaches it. */
  bindCombos(combos: readonly string[]): void;
  /** Calls `listener` when a bound combo is pressed. Returns the unsubscribe function. */
  watchCombos(listener: (combo: string) => void): () => void;
  /** Calls `listener` when any key is pressed, without naming the key. Returns the unsubscribe function. */
  watchKeyActivity(listener: () => void): () => void;
}
