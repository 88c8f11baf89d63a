import type { DateStyle } from '@cavalletto/domain/common/formatDate';
import { parseAcademyTime, toClockTime, toDateKey } from '@cavalletto/domain/common/time';
import { upperFirst } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatDate } from '../../../hooks/common/useFormatDate';
import { useIsNarrowScreen } from '../../../hooks/common/useIsNarrowScreen';
import { FieldButton } from './FieldButton';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

interface DateTimeFieldProps<Values extends FieldValues, Input> extends FieldProps<Values, Input> {
  /** The part of the value, in epoch milliseconds, that the field edits; it keeps the other part. */
  mode: 'date' | 'time';
  dateStyle?: DateStyle;
  /** False for one of two fields that edit the same value, so that its error appears once. */
  isErrorVisible?: boolean;
  onChange?: (value: number, previousValue: number) => void;
}

export function DateTimeField<Values extends FieldValues, Input>({
  control,
  name,
  label,
  hint,
  mode,
  dateStyle = 'fullDate',
  isErrorVisible = true,
  onChange,
}: DateTimeFieldProps<Values, Input>): ReactNode {
  const { DateTimePicker } = useServices();
  const formatDate = useFormatDate();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const isNarrowScreen = useIsNarrowScreen();
  const value: number = field.value;
  const icon = mode === 'date' ? 'calendar-outline' : 'time-outline';

  function applySelection(selection: number): void {
    const dateKey = toDateKey(mode === 'date' ? selection : value);
    const newValue = parseAcademyTime(dateKey, toClockTime(mode === 'time' ? selection : value));
    setIsOpen(false);
    field.onChange(newValue);
    onChange?.(newValue, value);
  }

  return (
    <FieldFrame
      errorMessage={isErrorVisible ? fieldState.error?.message : undefined}
      hint={hint}
      isFocused={isOpen}
    >
      <FieldButton
        label={label}
        valueText={upperFirst(formatDate(value, mode === 'date' ? dateStyle : 'time'))}
        icon={isNarrowScreen ? undefined : icon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={label}
          mode={mode}
          value={value}
          onConfirm={applySelection}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
