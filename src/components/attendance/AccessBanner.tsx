import {
  type AccessInput,
  findAccessRefusal,
  getTeacherDeadline,
  isAttendancePending,
} from '@cavalletto/domain/attendance/access';
import { describeAccessRefusal } from '@cavalletto/domain/attendance/messages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../contexts/LocaleContext';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { Banner } from '../ui/Banner';

/** Says why attendance cannot be changed, that it was never taken, or until when it can change. */
export function AccessBanner({ access }: { access: AccessInput }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const formatDate = useFormatDate();
  const { profile, lesson, now } = access;

  const refusalCode = findAccessRefusal(access);
  if (refusalCode) {
    const message = describeAccessRefusal(refusalCode, lesson, locale);
    return <Banner tone="neutral" icon="lock-closed-outline" message={message} />;
  }

  const isTeacher = profile.role === 'teacher';
  const deadlineMessage = t('attendance.lesson.deadline', {
    date: formatDate(getTeacherDeadline(lesson), 'shortDateTime'),
  });
  if (isAttendancePending(lesson, now)) {
    return (
      <Banner
        tone="warning"
        title={t('attendance.lesson.neverTaken')}
        message={isTeacher ? deadlineMessage : t('attendance.pending.consequence')}
      />
    );
  }
  if (!isTeacher || now < lesson.endsAt || lesson.isAttendanceOpen) return null;
  return <Banner tone="primary" icon="time-outline" message={deadlineMessage} />;
}
