// Reads and writes the stored settings.
import { parseJson, roadClassSchema } from '@throughline/shared';
import { z } from 'zod';
import type { KeyValueStorage } from './platform';

const STORAGE_KEY = 'settings';
const FORMAT_VERSION = 1;

// Each field has its own default, so one invalid value does not reset the rest.
const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  avoid: z.array(roadClassSchema).catch([]),
});
export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = { appearance: 'system', avoid: [] };

/** Resolves with the defaults when the row is absent or unreadable. */
export async function loadSettings(
  storage: KeyValueStorage
): Promise<Settings> {
  const json = await storage.getItem(STORAGE_KEY).catch(() => null);
  return parseJson(settingsSchema, json ?? '') ?? DEFAULT_SETTINGS;
}

export function saveSettings(
  storage: KeyValueStorage,
  settings: Settings
): Promise<void> {
  return storage.setItem(
    STORAGE_KEY,
    JSON.stringify({ formatVersion: FORMAT_VERSION, ...settings })
  );
}
