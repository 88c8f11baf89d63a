import {
  type AccessInput,
  findAccessRefusal,
  isAttendancePending,
} from '@cavalletto/domain/attendance/access';
import { type Attendee, isPresent } from '@cavalletto/domain/attendance/attendees';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDescribeRecord } from '../../hooks/attendance/useDescribeRecord';
import { usePresenceToggles } from '../../hooks/attendance/usePresenceToggles';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ScreenList } from '../ui/ScreenList';
import { SwitchRow } from '../ui/SwitchRow';
import { AccessBanner } from './AccessBanner';
import { AttendeeRow } from './AttendeeRow';
import { type AttendanceChange, MarkAttendanceSheet } from './MarkAttendanceSheet';
import { PresentCount } from './PresentCount';
import { useStudentSearch } from './useStudentSearch';

interface AttendeeListProps {
  access: AccessInput;
  attendees: Attendee[];
}

/** The live list of a lesson's students, with toggles for a user who can change their records. */
export function AttendeeList({ access, attendees }: AttendeeListProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const describeRecord = useDescribeRecord();
  const { lesson, profile, now } = access;
  const { isSaving, togglePresence } = usePresenceToggles(lesson.id);
  const { matches, searchBar, emptyState } = useStudentSearch(attendees);
  const [change, setChange] = useState<AttendanceChange | null>(null);
  const isEditable = findAccessRefusal(access) === null;
  const absentees = attendees.filter((attendee) => !isPresent(attendee));

  function renderAttendee(attendee: Attendee): ReactNode {
    if (!isEditable)
      return <AttendeeRow attendee={attendee} hasLessonEnded={lesson.endsAt <= now} />;
    return (
      <SwitchRow
        leading={<Avatar fullName={attendee.student.fullName} />}
        title={attendee.student.fullName}
        subtitle={
          isSaving(attendee) ? t('attendance.marking.saving') : describeRecord(attendee.record)
        }
        value={isSaving(attendee) ? !isPresent(attendee) : isPresent(attendee)}
        isDisabled={!isOnline}
        onChange={(present) =>
          profile.role === 'staff'
            ? setChange({ attendees: [attendee], present })
            : togglePresence(attendee)
        }
      />
    );
  }

  return (
    <>
      <ScreenList
        isGrouped
        header={
          <>
            <AccessBanner access={access} />
            {searchBar}
            {attendees.length > 0 && (
              <PresentCount attendees={attendees}>
                {isEditable && absentees.length > 0 && (
                  <Button
                    isCompact
                    variant="text"
                    label={t('attendance.marking.markAllPresent')}
                    isDisabled={!isOnline}
                    onPress={() => setChange({ attendees: absentees, present: true })}
                  />
                )}
              </PresentCount>
            )}
          </>
        }
        sections={[{ key: 'attendees', items: matches }]}
        getItemKey={({ student }) => student.id}
        renderItem={renderAttendee}
        emptyState={emptyState}
        footer={
          isEditable && isAttendancePending(lesson, now) ? (
            <Button
              variant="dangerText"
              label={t('attendance.marking.nobodyAttended')}
              isDisabled={!isOnline}
              onPress={() => setChange({ attendees: absentees, present: false })}
            />
          ) : undefined
        }
      />
      {change && (
        <MarkAttendanceSheet lessonId={lesson.id} change={change} onClose={() => setChange(null)} />
      )}
    </>
  );
}
