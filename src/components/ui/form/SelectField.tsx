import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useServices } from '../../../contexts/ServicesContext';
import type { Option } from '../option';
import { MAX_UNSEARCHED_OPTION_COUNT, OptionSheet } from '../OptionSheet';
import { FieldButton } from './FieldButton';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

export interface SelectFieldProps<Values extends FieldValues, Input, Value> extends FieldProps<
  Values,
  Input
> {
  options: Option<Value>[];
  /** Replaces the picker while `options` is empty, and opens the form that adds one. */
  emptyAction?: { label: string; onPress: () => void };
  isDisabled?: boolean;
  onChange?: (value: Value) => void;
}

/** Opens the platform's picker, or a searchable list when there are many options. */
export function SelectField<Values extends FieldValues, Input, Value>({
  control,
  name,
  label,
  hint,
  options,
  emptyAction,
  isDisabled,
  onChange,
}: SelectFieldProps<Values, Input, Value>): ReactNode {
  const { OptionPicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedIndex = options.findIndex((option) => option.value === field.value);
  const isSearchable = options.length > MAX_UNSEARCHED_OPTION_COUNT;

  function selectValue(value: Value | undefined): void {
    setIsOpen(false);
    if (value === undefined || value === field.value) return;
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <FieldFrame errorMessage={fieldState.error?.message} hint={hint} isFocused={isOpen}>
      {options.length === 0 && emptyAction ? (
        <FieldButton
          label={label}
          valueText={emptyAction.label}
          icon="add-circle-outline"
          onPress={emptyAction.onPress}
        />
      ) : (
        <FieldButton
          label={label}
          valueText={options[selectedIndex]?.label}
          icon="chevron-down"
          isDisabled={isDisabled}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isSearchable && isOpen && (
        <OptionSheet<Value>
          title={label}
          options={options}
          selectedValues={[field.value]}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
      {!isSearchable && !isDisabled && options.length > 0 && (
        <OptionPicker
          isOpen={isOpen}
          title={label}
          labels={options.map((option) => option.label)}
          selectedIndex={selectedIndex}
          onConfirm={(index) => selectValue(options[index]?.value)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
