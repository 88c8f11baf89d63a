import type { Attendance } from '@cavalletto/domain/attendance/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';

/** A null `record` is an absence. */
export function PresenceBadge({ record }: { record: Attendance | null }): ReactNode {
  const { t } = useTranslation();
  return record?.present ? (
    <Badge tone="success" icon="checkmark" label={t('attendance.present')} />
  ) : (
    <Badge tone="danger" icon="close" label={t('attendance.absent')} />
  );
}
