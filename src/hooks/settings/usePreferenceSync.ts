import { isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useProfile } from '../../contexts/ProfileContext';
import { useServices } from '../../contexts/ServicesContext';
import { type ProfilePreferences, updatePreferences } from '../../services/settings/preferences';

/**
 * Writes `preferences` to the profile. Calls `onSynced` once the server has acknowledged them and
 * the cached profile shows them. Firestore queues an offline write, but only until the app closes.
 */
export function usePreferenceSync(
  preferences: Partial<ProfilePreferences>,
  onSynced: () => void,
): void {
  const { backend } = useServices();
  const profile = useProfile();
  const [acknowledgedPreferences, setAcknowledgedPreferences] = useState<typeof preferences>();
  const isSynced =
    acknowledgedPreferences === preferences && isEqual(profile, { ...profile, ...preferences });
  const reportSynced = useEffectEvent(onSynced);

  useEffect(() => {
    if (Object.keys(preferences).length === 0) return;
    updatePreferences(backend, profile.id, preferences).then(
      () => setAcknowledgedPreferences(preferences),
      console.warn,
    );
  }, [backend, preferences, profile.id]);

  useEffect(() => {
    if (isSynced) reportSynced();
  }, [isSynced]);
}
