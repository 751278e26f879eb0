/** AsyncStorage binds each key as an SQLite variable, and before Android 12 a statement has at most this many. */
export const MAX_KEY_COUNT_PER_CALL = 999;

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none of them. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
