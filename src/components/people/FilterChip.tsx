import { type ReactNode, useState } from 'react';
import { Chip } from '../ui/ChipBar';
import type { Option } from '../ui/option';
import { OptionSheet } from '../ui/OptionSheet';

interface FilterChipProps<Value> {
  label: string;
  /** Label of the option that clears the filter. */
  clearLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A chip that opens a list of values to filter by, and then shows the chosen one. */
export function FilterChip<Value>({
  label,
  clearLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? label}
        isSelected={value !== null}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          title={label}
          options={[{ value: null, label: clearLabel }, ...options]}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
