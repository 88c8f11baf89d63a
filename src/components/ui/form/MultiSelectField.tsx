import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { Option } from '../option';
import { OptionSheet } from '../OptionSheet';
import { FieldButton } from './FieldButton';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

interface MultiSelectFieldProps<Values extends FieldValues, Input, Value> extends FieldProps<
  Values,
  Input
> {
  options: Option<Value>[];
  /** Summary of the selection, such as "3 modules". */
  valueText: string | undefined;
  /** Draws a selected option inside the field, below `valueText`. */
  renderSelectedOption?: (option: Option<Value>, deselectOption: () => void) => ReactNode;
}

/** A field whose value is an array, edited in a sheet of checkboxes. */
export function MultiSelectField<Values extends FieldValues, Input, Value>({
  control,
  name,
  label,
  hint,
  options,
  valueText,
  renderSelectedOption,
}: MultiSelectFieldProps<Values, Input, Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues: Value[] = field.value;

  function toggleValue(value: Value): void {
    field.onChange(xor(selectedValues, [value]));
  }

  return (
    <FieldFrame errorMessage={fieldState.error?.message} hint={hint} isFocused={isOpen}>
      <FieldButton
        label={label}
        valueText={valueText}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {options
        .filter(({ value }) => selectedValues.includes(value))
        .map((option) => renderSelectedOption?.(option, () => toggleValue(option.value)))}
      {isOpen && (
        <OptionSheet
          isMultiple
          title={label}
          options={options}
          selectedValues={selectedValues}
          onSelect={toggleValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
