import { EDIT_SCOPES } from '@cavalletto/domain/calendar/types';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../ui/form/fieldProps';
import { SegmentedField } from '../ui/form/SegmentedField';

/** Chooses between "This lesson" and "This and following". */
export function ScopeField<Values extends FieldValues, Input>(
  props: Pick<FieldProps<Values, Input>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation();
  const options = EDIT_SCOPES.map((value) => ({ value, label: t(`calendar.scopes.${value}`) }));
  return <SegmentedField {...props} options={options} />;
}
