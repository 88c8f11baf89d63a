import { formatAcademicYear } from '@cavalletto/domain/common/formatDate';
import { getAcademicYear } from '@cavalletto/domain/common/time';
import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/common/useNow';
import type { FieldProps } from '../ui/form/fieldProps';
import { SelectField } from '../ui/form/SelectField';

/** Offers the previous, the current and the next academic year. */
export function AcademicYearField<Values extends FieldValues, Input>(
  props: Pick<FieldProps<Values, Input>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation();
  const currentYear = getAcademicYear(useNow());
  const startYear: number | undefined = useWatch(props);
  return (
    <SelectField
      {...props}
      label={t('people.fields.academicYear')}
      hint={
        startYear
          ? t('people.enrol.academicYearHint', { startYear, endYear: startYear + 1 })
          : t('people.enrol.summerHint')
      }
      options={[currentYear - 1, currentYear, currentYear + 1].map((year) => ({
        value: year,
        label: formatAcademicYear(year),
      }))}
    />
  );
}
