import { formatAcademicYear } from '@cavalletto/domain/common/formatDate';
import { getAcademicYear } from '@cavalletto/domain/common/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LessonAttendanceAction } from '../../components/attendance/LessonAttendanceAction';
import { NoModules } from '../../components/attendance/NoModules';
import { StudentAttendanceList } from '../../components/attendance/StudentAttendanceList';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useStudentAttendance } from '../../hooks/attendance/useStudentAttendance';
import { useNow } from '../../hooks/common/useNow';

export function StudentAttendanceScreen(): ReactNode {
  const { t } = useTranslation();
  const academicYear = getAcademicYear(useNow());
  const attendance = useStudentAttendance();
  const openLesson = attendance.data?.openLesson;
  return (
    <Screen
      title={t('attendance.title')}
      overline={formatAcademicYear(academicYear)}
      isHeaderOverlapped={attendance.data?.reports.length !== 0}
      footer={openLesson && <LessonAttendanceAction lesson={openLesson} />}
    >
      <QueryView query={attendance} skeleton="detail">
        {({ reports }) =>
          reports.length > 0 ? (
            <StudentAttendanceList reports={reports} />
          ) : (
            <NoModules message={t('attendance.noModules.student')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
