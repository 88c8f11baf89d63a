import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { Option } from '../option';
import { SegmentedControl } from '../SegmentedControl';
import { AppText } from '../AppText';
import type { FieldProps } from './fieldProps';

interface SegmentedFieldProps<Values extends FieldValues, Input, Value> extends Pick<
  FieldProps<Values, Input>,
  'control' | 'name'
> {
  options: Option<Value>[];
  onChange?: (value: Value) => void;
}

export function SegmentedField<Values extends FieldValues, Input, Value>({
  control,
  name,
  options,
  onChange,
}: SegmentedFieldProps<Values, Input, Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });

  function selectValue(value: Value): void {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <>
      <SegmentedControl<Value> options={options} value={field.value} onChange={selectValue} />
      {fieldState.error && (
        <AppText role="alert" variant="caption" color="danger">
          {fieldState.error.message}
        </AppText>
      )}
    </>
  );
}
