import { canReadModuleAttendance } from '@cavalletto/domain/attendance/access';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { getDayRange } from '@cavalletto/domain/common/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDescribeRecord } from '../../hooks/attendance/useDescribeRecord';
import { useLessonAccess } from '../../hooks/attendance/useLessonAccess';
import { useOwnAttendance } from '../../hooks/attendance/useOwnAttendance';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { IconTile } from '../ui/Tile';
import { AccessBanner } from './AccessBanner';
import { AttendeePreview } from './AttendeePreview';
import { PresenceBadge } from './PresenceBadge';

function OwnRecord({ lesson, now }: { lesson: Lesson; now: number }): ReactNode {
  const { t } = useTranslation();
  const describeRecord = useDescribeRecord();
  const ownAttendance = useOwnAttendance(lesson).data;
  if (!ownAttendance || (!ownAttendance.record && now < lesson.endsAt)) return null;
  return (
    <RowGroup>
      <ListRow
        accessible
        leading={<IconTile icon="stats-chart" />}
        title={t('attendance.yourAttendance')}
        subtitle={describeRecord(ownAttendance.record)}
        trailing={<PresenceBadge record={ownAttendance.record} />}
      />
    </RowGroup>
  );
}

/** Attendance in Lesson detail. Its parts are siblings, spaced by the parent ScreenScrollView. */
export function LessonAttendanceSection({ lesson }: { lesson: Lesson }): ReactNode {
  const access = useLessonAccess(lesson).data;
  if (!access || lesson.status === 'cancelled') return null;

  const { profile, module, now } = access;
  if (profile.role === 'student') return <OwnRecord lesson={lesson} now={now} />;
  if (!canReadModuleAttendance(profile, module)) return null;
  return (
    <>
      <AccessBanner access={access} />
      {lesson.startsAt < getDayRange(now).endsAt && <AttendeePreview access={access} />}
    </>
  );
}
