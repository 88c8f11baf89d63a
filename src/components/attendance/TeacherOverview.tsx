import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModuleLesson, TeacherAttendance } from '../../hooks/attendance/useTeacherAttendance';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/RowGroup';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { SectionHeader } from '../ui/SectionHeader';
import { PendingLessonRow } from './PendingLessonRow';
import { TaughtModuleRow } from './TaughtModuleRow';
import { TodayLessonCard } from './TodayLessonCard';

/** A long backlog would otherwise push the modules off the screen. */
const COLLAPSED_ROW_COUNT = 3;

function PendingSection({ lessons }: { lessons: ModuleLesson[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLessons = isExpanded ? lessons : lessons.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionHeader
        title={t('attendance.pending.title')}
        caption={t('attendance.lessonCount', { count: lessons.length })}
      />
      <RowGroup>
        {visibleLessons.map((item) => (
          <PendingLessonRow key={item.lesson.id} {...item} />
        ))}
        {visibleLessons.length < lessons.length && (
          <Button
            isCompact
            variant="text"
            label={t('common.search.showAll')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}

export function TeacherOverview({
  todayLessons,
  pendingLessons,
  modules,
}: TeacherAttendance): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <SectionHeader title={t('attendance.teacher.today')} />
      {todayLessons.map((item) => (
        <TodayLessonCard key={item.lesson.id} {...item} />
      ))}
      {todayLessons.length === 0 && (
        <Banner
          tone="neutral"
          icon="cafe-outline"
          message={t('attendance.teacher.noLessonsToday')}
        />
      )}
      {pendingLessons.length > 0 && <PendingSection lessons={pendingLessons} />}
      <SectionHeader title={t('attendance.teacher.modules')} />
      <RowGroup>
        {modules.map((item) => (
          <TaughtModuleRow key={item.module.id} {...item} />
        ))}
      </RowGroup>
    </ScreenScrollView>
  );
}
