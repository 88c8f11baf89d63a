import { LOCALES } from '@cavalletto/domain/common/locale';
import { NOTICE_CATEGORIES } from '@cavalletto/domain/notices/types';
import { DEFAULT_REMINDER_HOURS_BEFORE } from '@cavalletto/domain/settings/reminders';
import * as z from 'zod';
import type { KeyValueStorage } from '../device/storage';
import { parseJson } from '../parseJson';

const STORAGE_KEY = 'cavalletto.settings';

const deviceSettingsSchema = z.object({
  reminderHoursBefore: z.number(),
  isNotificationPromptDismissed: z.boolean(),
  /** Changes that the server has not confirmed. They override the profile's values. */
  unsyncedPreferences: z
    .object({ locale: z.enum(LOCALES), mutedCategories: z.array(z.enum(NOTICE_CATEGORIES)) })
    .partial(),
});

export type DeviceSettings = z.output<typeof deviceSettingsSchema>;

const DEFAULT_SETTINGS: DeviceSettings = {
  reminderHoursBefore: DEFAULT_REMINDER_HOURS_BEFORE,
  isNotificationPromptDismissed: false,
  unsyncedPreferences: {},
};

export async function readDeviceSettings(storage: KeyValueStorage): Promise<DeviceSettings> {
  return parseJson(await storage.getItem(STORAGE_KEY), deviceSettingsSchema) ?? DEFAULT_SETTINGS;
}

export function writeDeviceSettings(
  storage: KeyValueStorage,
  settings: DeviceSettings,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(settings));
}

export function eraseDeviceSettings(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
