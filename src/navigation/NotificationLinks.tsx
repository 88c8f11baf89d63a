import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext';

/** Opens the screen of a tapped push or reminder. Mount it once the navigator is ready. */
export function NotificationLinks(): null {
  const { notifications } = useServices();
  const linkTo = useLinkTo();
  useEffect(
    () => notifications.onOpen((deepLink) => linkTo(`/${deepLink}`)),
    [linkTo, notifications],
  );
  return null;
}
