import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingLessonRow } from '../../components/attendance/PendingLessonRow';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { usePendingLessons } from '../../hooks/attendance/usePendingLessons';
import { combineQueries } from '../../hooks/common/queryState';
import { useRecords } from '../../hooks/common/useRecords';
import type { StackScreenProps } from '../../navigation/types';

export function PendingAttendanceScreen({
  navigation,
}: StackScreenProps<'PendingAttendance'>): ReactNode {
  const { t } = useTranslation();
  const [pageCount, setPageCount] = useState(1);
  const page = usePendingLessons(pageCount);
  const moduleIds = page.data?.lessons.map(({ moduleId }) => moduleId);
  const teacherIds = page.data?.lessons.map(({ teacherId }) => teacherId);
  const state = combineQueries({
    page,
    modules: useRecords('modules', moduleIds, 'never'),
    teachers: useRecords('publicProfiles', teacherIds, 'never'),
  });

  return (
    <Screen title={t('attendance.pending.title')} overline={t('attendance.title')}>
      <QueryView query={state} skeleton="rows">
        {({ page: { lessons, hasNextPage }, modules, teachers }) => (
          <ScreenList
            isGrouped
            header={
              lessons.length > 0 && (
                <Banner tone="neutral" message={t('attendance.pending.explanation')} />
              )
            }
            sections={[{ key: 'pending', items: lessons }]}
            getItemKey={({ id }) => id}
            renderItem={(lesson) => {
              const module = modules.get(lesson.moduleId);
              const teacherName = teachers.get(lesson.teacherId)?.fullName;
              return (
                module && (
                  <PendingLessonRow lesson={lesson} module={module} teacherName={teacherName} />
                )
              );
            }}
            onEndReached={hasNextPage ? () => setPageCount(pageCount + 1) : undefined}
            emptyState={
              <EmptyState
                illustration="attendance"
                title={t('attendance.pending.emptyTitle')}
                message={t('attendance.pending.emptyMessage')}
                action={{ label: t('common.notFound.action'), onPress: () => navigation.goBack() }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
