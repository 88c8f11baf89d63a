import type { Notice } from '@cavalletto/domain/notices/types';
import { CommonActions, getStateFromPath, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { linking } from '../../navigation/linking';

const LINKED_ROUTE_NAMES = ['LessonDetail', 'ExamSession', 'Roster', 'Booking'] as const;

interface NoticeLink {
  label: string;
  onPress: () => void;
}

/** Returns null when the notice has no `deepLink`, or the user's role does not have its screen. */
export function useNoticeLink(notice: Notice | null | undefined): NoticeLink | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!notice?.deepLink) return null;

  const route = getStateFromPath(notice.deepLink, linking.config)?.routes.at(-1);
  const routeName = LINKED_ROUTE_NAMES.find((name) => name === route?.name);
  if (!routeName || !navigation.getState()?.routeNames.includes(routeName)) return null;
  return {
    label: t(`notices.detail.links.${routeName}`),
    onPress: () => navigation.dispatch(CommonActions.navigate(routeName, route?.params)),
  };
}
