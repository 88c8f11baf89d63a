import type { AttendanceReport } from '@cavalletto/domain/attendance/report';
import { useTranslation } from 'react-i18next';

/** Returns a function that tells a student how many lessons they can miss or must attend. */
export function useDescribeForecast(): (report: AttendanceReport) => string {
  const { t } = useTranslation();
  return ({ enrolment, forecast }) => {
    if (enrolment.state === 'passed') return t('attendance.forecast.passed');
    if (!forecast) return t('attendance.forecast.noSession');
    const { kind, lessonCount: count, minAttendancePct: required } = forecast;
    if (required === 0) return t('attendance.forecast.noMinimum');
    if (kind === 'canMiss' && count === 0) return t('attendance.forecast.attendAll', { required });
    return t(`attendance.forecast.${kind}`, { count, required });
  };
}
