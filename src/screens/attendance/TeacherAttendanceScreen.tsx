import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoModules } from '../../components/attendance/NoModules';
import { TeacherOverview } from '../../components/attendance/TeacherOverview';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useTeacherAttendance } from '../../hooks/attendance/useTeacherAttendance';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useNow } from '../../hooks/common/useNow';

export function TeacherAttendanceScreen(): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const now = useNow();
  const attendance = useTeacherAttendance();
  return (
    <Screen title={t('attendance.title')} overline={formatDate(now, 'longDate')}>
      <QueryView query={attendance} skeleton="detail">
        {(data) =>
          data.modules.length > 0 ? (
            <TeacherOverview {...data} />
          ) : (
            <NoModules message={t('attendance.noModules.teacher')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
