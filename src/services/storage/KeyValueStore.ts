/** Every method rejects on failure. */
export interface KeyValueStore {
  getKeys(): Promise<readonly string[]>;
  /** Returns one entry per key, in order; null for a missing key. */
  getValues(keys: readonly string[]): Promise<(string | null)[]>;
  setValue(key: string, value: string): Promise<void>;
  deleteValues(keys: readonly string[]): Promise<void>;
}
