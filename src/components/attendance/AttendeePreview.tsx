import { type AccessInput, findAccessRefusal } from '@cavalletto/domain/attendance/access';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttendees } from '../../hooks/attendance/useAttendees';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { QueryFallback } from '../ui/QueryFallback';
import { RowGroup } from '../ui/RowGroup';
import { AttendeeRow } from './AttendeeRow';
import { PresentCount } from './PresentCount';

/** These rows are not virtualised; Open attendance lists a larger class in full. */
const MAX_ROW_COUNT = 30;

/** The read-only attendee list of Lesson detail. */
export function AttendeePreview({ access }: { access: AccessInput }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lesson, now } = access;
  const { data: attendees, error } = useAttendees(lesson);
  const openFullList = (): void => navigation.navigate('OpenAttendance', { lessonId: lesson.id });

  if (!attendees) return <QueryFallback error={error} skeleton="rows" />;
  if (attendees.length === 0) {
    return (
      <Banner tone="neutral" icon="people-outline" message={t('attendance.noStudents.message')} />
    );
  }
  return (
    <>
      <PresentCount attendees={attendees}>
        {!findAccessRefusal(access) && (
          <Button
            isCompact
            variant="text"
            label={t('attendance.actions.correct')}
            onPress={openFullList}
          />
        )}
      </PresentCount>
      <RowGroup>
        {attendees.slice(0, MAX_ROW_COUNT).map((attendee) => (
          <AttendeeRow
            key={attendee.student.id}
            attendee={attendee}
            hasLessonEnded={lesson.endsAt <= now}
          />
        ))}
        {attendees.length > MAX_ROW_COUNT && (
          <ListRow
            title={t('attendance.lesson.showAll', { total: attendees.length })}
            onPress={openFullList}
          />
        )}
      </RowGroup>
    </>
  );
}
