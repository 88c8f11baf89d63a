import { type ReactNode, useState } from 'react';
import { usePreferenceSync } from '../hooks/settings/usePreferenceSync';
import { type DeviceSettings, writeDeviceSettings } from '../services/settings/deviceSettings';
import type { ProfilePreferences } from '../services/settings/preferences';
import { createRequiredContext } from './createRequiredContext';
import { LocaleProvider } from './LocaleContext';
import { useProfile } from './ProfileContext';
import { useServices } from './ServicesContext';

type LocalSettings = Omit<DeviceSettings, 'unsyncedPreferences'>;

interface Settings extends LocalSettings, ProfilePreferences {
  changeSettings: (changes: Partial<LocalSettings>) => void;
  /** Applies `changes` at once, offline too, and copies them to the profile when possible. */
  changePreferences: (changes: Partial<ProfilePreferences>) => void;
}

const [SettingsContext, useSettings] = createRequiredContext<Settings>('SettingsContext');

export { useSettings };

/** Provides the signed-in user's settings and language. */
export function SettingsProvider({
  initialSettings,
  children,
}: {
  initialSettings: DeviceSettings;
  children: ReactNode;
}): ReactNode {
  const { storage } = useServices();
  const profile = useProfile();
  const [deviceSettings, setDeviceSettings] = useState(initialSettings);
  const { unsyncedPreferences, ...localSettings } = deviceSettings;

  function changeSettings(changes: Partial<DeviceSettings>): void {
    const nextSettings = { ...deviceSettings, ...changes };
    setDeviceSettings(nextSettings);
    void writeDeviceSettings(storage, nextSettings);
  }

  usePreferenceSync(unsyncedPreferences, () => changeSettings({ unsyncedPreferences: {} }));

  const settings: Settings = {
    ...localSettings,
    locale: unsyncedPreferences.locale ?? profile.locale,
    mutedCategories: unsyncedPreferences.mutedCategories ?? profile.mutedCategories,
    changeSettings,
    changePreferences: (changes) =>
      changeSettings({ unsyncedPreferences: { ...unsyncedPreferences, ...changes } }),
  };
  return (
    <SettingsContext value={settings}>
      <LocaleProvider locale={settings.locale}>{children}</LocaleProvider>
    </SettingsContext>
  );
}
