import type { Attendee } from '@cavalletto/domain/attendance/attendees';
import { attendanceCallables } from '@cavalletto/domain/attendance/callables';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../contexts/ProfileContext';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { useSubmitForm } from '../../hooks/common/useSubmitForm';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { TextField } from '../ui/form/TextField';

export interface AttendanceChange {
  attendees: Attendee[];
  present: boolean;
}

interface MarkAttendanceSheetProps {
  lessonId: string;
  change: AttendanceChange;
  onClose: () => void;
}

/** Confirms a change for several students, and asks staff for the reason of any change. */
export function MarkAttendanceSheet({
  lessonId,
  change: { attendees, present },
  onClose,
}: MarkAttendanceSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const isCorrection = useProfile().role === 'staff';
  const studentIds = attendees.map(({ student }) => student.id);
  const form = useSubmitForm({
    schema: attendanceCallables.markAttendance.input,
    defaultValues: { lessonId, studentIds, present, reason: isCorrection ? '' : null },
    submission: useCallable('markAttendance'),
    onSaved: () => {
      showToast(t(isCorrection ? 'attendance.marking.corrected' : 'attendance.marking.saved'));
      onClose();
    },
  });

  const textKey = present ? 'attendance.marking.present' : 'attendance.marking.absent';
  return (
    <ConfirmationSheet
      title={t(`${textKey}.title`, {
        count: attendees.length,
        name: attendees[0]?.student.fullName,
      })}
      message={t(`${textKey}.message`)}
      confirmLabel={t(`${textKey}.confirm`)}
      isDestructive={!present}
      status={form}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      {isCorrection && (
        <TextField
          control={form.control}
          name="reason"
          label={t('common.fields.reason')}
          hint={t('attendance.marking.reasonHint')}
        />
      )}
    </ConfirmationSheet>
  );
}
