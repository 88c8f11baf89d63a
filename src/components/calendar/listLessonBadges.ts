import { isLessonInProgress } from '@cavalletto/domain/calendar/agenda';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import type { TFunction } from 'i18next';
import type { BadgeProps } from '../ui/Badge';

export function listLessonBadges(lesson: Lesson, now: number, t: TFunction): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (isLessonInProgress(lesson, now)) {
    badges.push({ label: t('calendar.status.now'), tone: 'success' });
  }
  if (lesson.status === 'changed') {
    badges.push({ label: t('calendar.status.changed'), tone: 'warning', icon: 'swap-horizontal' });
  }
  if (lesson.status === 'cancelled') {
    badges.push({ label: t('calendar.status.cancelled'), tone: 'danger' });
  }
  return badges;
}
