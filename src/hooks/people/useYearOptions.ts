import { MAX_COURSE_YEAR } from '@cavalletto/domain/common/limits';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/ui/option';

export function useYearOptions(): Option<number>[] {
  const { t } = useTranslation();
  return range(1, MAX_COURSE_YEAR + 1).map((year) => ({
    value: year,
    label: t('common.year', { year }),
  }));
}
