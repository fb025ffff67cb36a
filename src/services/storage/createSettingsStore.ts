import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { isoDateSchema } from '../../utils/dates/isoDate';
import { languages } from '../../utils/language';
import type { KeyValueStore } from './KeyValueStore';

const SETTINGS_KEY = 'settings';

const settingsSchema = v.object({
  schemaVersion: v.literal(1),
  /** Null follows the device's language. */
  language: v.nullable(v.picklist(languages)),
  isRateAlertEnabled: v.boolean(),
  /** The `validSince` of the rate that was in force when the alert was turned on. */
  rateAlertValidSince: v.nullable(isoDateSchema),
  /** The `validSince` of the drop whose "You may file again" card was closed. */
  dismissedRateValidSince: v.nullable(isoDateSchema),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

const defaultSettings: Settings = {
  schemaVersion: 1,
  language: null,
  isRateAlertEnabled: false,
  rateAlertValidSince: null,
  dismissedRateValidSince: null,
};
const storedSettingsSchema = v.fallback(
  v.pipe(v.string(), v.parseJson(), settingsSchema),
  defaultSettings,
);

export interface SettingsStore {
  state: StoreApi<Settings>;
  /** Without a readable record, the state becomes the defaults. */
  loadSettings(): Promise<void>;
  /** Rejects on a failed write, and then leaves the state unchanged. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(keyValueStore: KeyValueStore): SettingsStore {
  const state = createStore<Settings>(() => defaultSettings);
  const enqueueTask = createSerialQueue();
  return {
    state,
    loadSettings: () =>
      enqueueTask(async () => {
        const [record] = await keyValueStore.getValues([SETTINGS_KEY]);
        state.setState(v.parse(storedSettingsSchema, record));
      }),
    updateSettings: (changes) =>
      enqueueTask(async () => {
        const settings = { ...state.getState(), ...changes };
        await keyValueStore.setValue(SETTINGS_KEY, JSON.stringify(settings));
        state.setState(settings);
      }),
  };
}
