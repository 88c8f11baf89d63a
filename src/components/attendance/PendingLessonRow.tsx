import { getTeacherDeadline } from '@cavalletto/domain/attendance/access';
import { useNavigation } from '@react-navigation/native';
import { compact, upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModuleLesson } from '../../hooks/attendance/useTeacherAttendance';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useNow } from '../../hooks/common/useNow';
import { AppText } from '../ui/AppText';
import { DateTile } from '../ui/DateTile';
import { ListRow } from '../ui/ListRow';

/** A lesson whose attendance was never taken, with the time that its teacher has left. */
export function PendingLessonRow({
  lesson,
  module,
  teacherName,
}: ModuleLesson & { teacherName?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const deadline = getTeacherDeadline(lesson);
  const isOverdue = useNow([deadline]) > deadline;
  const details = compact([upperFirst(formatDate(lesson.startsAt, 'weekdayTime')), teacherName]);
  return (
    <ListRow
      leading={<DateTile time={lesson.startsAt} colorIndex={module.colorIndex} />}
      title={module.title}
      subtitle={
        <>
          {`${details.join(' · ')}\n`}
          <AppText variant="captionStrong" color={isOverdue ? 'danger' : 'warning'}>
            {isOverdue
              ? t('attendance.pending.overdue')
              : t('attendance.pending.due', { date: formatDate(deadline, 'shortDate') })}
          </AppText>
        </>
      }
      onPress={() => navigation.navigate('OpenAttendance', { lessonId: lesson.id })}
    />
  );
}
