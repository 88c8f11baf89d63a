import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { QueryState } from '../../../hooks/common/queryState';
import type { Option } from '../option';
import { FieldFallback } from './FieldFallback';
import { SelectField, type SelectFieldProps } from './SelectField';

interface QuerySelectFieldProps<Values extends FieldValues, Input, Value> extends Omit<
  SelectFieldProps<Values, Input, Value>,
  'options'
> {
  options: QueryState<Option<Value>[]>;
}

/** A SelectField whose options come from the server. */
export function QuerySelectField<Values extends FieldValues, Input, Value>({
  options,
  ...fieldProps
}: QuerySelectFieldProps<Values, Input, Value>): ReactNode {
  if (!options.data) return <FieldFallback label={fieldProps.label} error={options.error} />;
  return <SelectField {...fieldProps} options={options.data} />;
}
