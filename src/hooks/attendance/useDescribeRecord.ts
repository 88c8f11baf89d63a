import type { Attendance } from '@cavalletto/domain/attendance/types';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../common/useFormatDate';

/** Returns a function that words how a record was made, such as "Code · 09:04". */
export function useDescribeRecord(): (record: Attendance | null) => string {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  return (record) => {
    if (!record) return t('attendance.record.none');
    if (record.source === 'code') {
      return t('attendance.record.code', { time: formatDate(record.recordedAt, 'time') });
    }
    return t(record.present ? 'attendance.record.markedPresent' : 'attendance.record.markedAbsent');
  };
}
