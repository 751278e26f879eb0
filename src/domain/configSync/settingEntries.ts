import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../settings';
import { createEntry, parseContent, type ConfigEntry } from './configEntry';

/** Every other setting stays on the phone: the sync switches, and those that depend on its system or permissions. */
const SYNCED_SETTING_NAMES = [
  'language',
  'theme',
  'layout',
  'searchEngine',
  'pauseMediaOnHide',
  'privacyBlur',
  'idleSeconds',
  // One entry for all shortcuts, because a merge by action could bind a key combination twice.
  'shortcuts',
] as const;

interface VersionedSettings {
  values: Settings;
  updatedAt: Record<string, number>;
}

function isSyncedSetting(name: string): boolean {
  return SYNCED_SETTING_NAMES.some(syncedName => syncedName === name);
}

/** Omits the settings that the user has never set, so a new phone's defaults cannot overwrite the account's. */
export function createSettingEntries({ values, updatedAt }: VersionedSettings): ConfigEntry[] {
  return SYNCED_SETTING_NAMES.filter(name => name in updatedAt).map(name =>
    createEntry({ id: name, updatedAt: updatedAt[name] }, values[name]),
  );
}

/** A name or a value that this version of the app does not know changes nothing. */
export function applySettingEntry(settings: VersionedSettings, entry: ConfigEntry): VersionedSettings {
  const value = isSyncedSetting(entry.id) ? parseContent(entry) : undefined;
  const values = value !== undefined && settingsSchema.safeParse({ ...settings.values, [entry.id]: value }).data;
  return values ? { values, updatedAt: { ...settings.updatedAt, [entry.id]: entry.updatedAt } } : settings;
}

/** The language keeps its value, so that the app stays readable, but like the rest it counts as never set. */
export function resetSyncedSettings({ values, updatedAt }: VersionedSettings): VersionedSettings {
  const defaults = Object.fromEntries(SYNCED_SETTING_NAMES.map(name => [name, DEFAULT_SETTINGS[name]]));
  return {
    values: { ...values, ...defaults, language: values.language },
    updatedAt: Object.fromEntries(Object.entries(updatedAt).filter(([name]) => !isSyncedSetting(name))),
  };
}
