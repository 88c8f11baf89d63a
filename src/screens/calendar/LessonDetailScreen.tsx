import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LessonAttendanceAction } from '../../components/attendance/LessonAttendanceAction';
import { LessonAttendanceSection } from '../../components/attendance/LessonAttendanceSection';
import { LessonFactsCard } from '../../components/calendar/LessonFactsCard';
import { LessonStaffActions } from '../../components/calendar/LessonStaffActions';
import { UpcomingLessonList } from '../../components/calendar/UpcomingLessonList';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { useProfile } from '../../contexts/ProfileContext';
import { useLessonAttendanceAction } from '../../hooks/attendance/useLessonAttendanceAction';
import { type LessonDetails, useLessonDetails } from '../../hooks/calendar/useLessonDetails';
import type { StackScreenProps } from '../../navigation/types';

function LessonDetailContent({ details }: { details: LessonDetails }): ReactNode {
  const { role } = useProfile();
  const { lesson } = details;
  // LessonAttendanceSection already shows a student's record.
  const isRecorded = useLessonAttendanceAction(lesson) === 'present';
  return (
    <ScreenScrollView>
      <LessonFactsCard details={details} />
      {!isRecorded && <LessonAttendanceAction lesson={lesson} />}
      <LessonAttendanceSection lesson={lesson} />
      {role === 'student' && <UpcomingLessonList lesson={lesson} />}
    </ScreenScrollView>
  );
}

export function LessonDetailScreen({ route }: StackScreenProps<'LessonDetail'>): ReactNode {
  const { t } = useTranslation();
  const { role } = useProfile();
  const query = useLessonDetails(route.params.lessonId);
  const { facts, module } = query.data ?? {};
  return (
    <Screen
      title={facts?.module.text ?? t('calendar.detail.title')}
      overline={
        facts ? compact([facts.type.text, module?.code]).join(' · ') : t('common.tabs.Calendar')
      }
      isHeaderOverlapped={query.data !== null}
      footer={role === 'staff' && query.data && <LessonStaffActions details={query.data} />}
    >
      <QueryView query={query} skeleton="detail">
        {(details) => <LessonDetailContent details={details} />}
      </QueryView>
    </Screen>
  );
}
