import type { Lesson } from '@cavalletto/domain/calendar/types';
import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpcomingLessons } from '../../hooks/calendar/useUpcomingLessons';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useNow } from '../../hooks/common/useNow';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { listLessonBadges } from './listLessonBadges';

/** The student's next lessons in the module of `lesson`. Its parts are spaced by the parent. */
export function UpcomingLessonList({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const now = useNow();
  const upcoming = useUpcomingLessons(lesson.moduleId, Math.max(lesson.endsAt, now)).data;
  if (!upcoming || upcoming.lessons.length === 0) return null;

  function renderLesson(upcomingLesson: Lesson): ReactNode {
    const { id, startsAt, endsAt, roomId } = upcomingLesson;
    const [badge] = listLessonBadges(upcomingLesson, now, t);
    const times = `${formatDate(startsAt, 'time')}–${formatDate(endsAt, 'time')}`;
    return (
      <ListRow
        key={id}
        title={upperFirst(formatDate(startsAt, 'longDate'))}
        subtitle={[times, upcoming?.references.rooms.get(roomId)?.name].join(' · ')}
        trailing={badge && <Badge {...badge} />}
        onPress={() => navigation.navigate('LessonDetail', { lessonId: id })}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('calendar.detail.upcoming')} />
      <RowGroup>{upcoming.lessons.map(renderLesson)}</RowGroup>
    </>
  );
}
