import { isMuted } from '@cavalletto/domain/notices/push';
import { useEffect } from 'react';
import { useProfile } from '../../contexts/ProfileContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { applyPushToReminders } from '../../services/settings/reminders';

/** Displays a foreground push unless its category is muted or it is for another profile. */
export function usePushHandler(): void {
  const services = useServices();
  const profileId = useProfile().id;
  const { mutedCategories } = useSettings();

  useEffect(
    () =>
      services.pushGateway.onReceive((message) => {
        applyPushToReminders(services, message).catch(console.warn);
        return message.data.profileId === profileId && !isMuted(message.category, mutedCategories);
      }),
    [mutedCategories, profileId, services],
  );
}
