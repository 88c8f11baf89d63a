import type { Attendee } from '@cavalletto/domain/attendance/attendees';
import type { ReactNode } from 'react';
import { useDescribeRecord } from '../../hooks/attendance/useDescribeRecord';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { PresenceBadge } from './PresenceBadge';

interface AttendeeRowProps {
  attendee: Attendee;
  /** Until the lesson ends, a student without a record is not yet absent. */
  hasLessonEnded: boolean;
}

/** A student's attendance at one lesson, read-only. */
export function AttendeeRow({
  attendee: { student, record },
  hasLessonEnded,
}: AttendeeRowProps): ReactNode {
  const describeRecord = useDescribeRecord();
  return (
    <ListRow
      accessible
      leading={<Avatar fullName={student.fullName} />}
      title={student.fullName}
      subtitle={describeRecord(record)}
      trailing={(record !== null || hasLessonEnded) && <PresenceBadge record={record} />}
    />
  );
}
