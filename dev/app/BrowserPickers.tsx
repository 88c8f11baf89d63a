import { parseAcademyTime, toClockTime, toDateKey } from '@cavalletto/domain/common/time';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/ui/Button';
import { OptionSheet } from '../../src/components/ui/OptionSheet';
import { Sheet } from '../../src/components/ui/Sheet';
import { fontFamilies, radius, spacing } from '../../src/constants/theme';
import { useTheme } from '../../src/contexts/ThemeContext';
import type { DateTimePickerProps, OptionPickerProps } from '../../src/services/device/pickers';

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [text, setText] = useState(mode === 'date' ? toDateKey(value) : toClockTime(value));
  const selection =
    mode === 'date' ? parseAcademyTime(text) : parseAcademyTime(toDateKey(value), text);
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={Number.isNaN(selection)}
          onPress={() => onConfirm(selection)}
        />
      }
    >
      <input
        type={mode}
        aria-label={title}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: spacing.lg,
          border: 0,
          borderRadius: radius.control,
          background: colors.surfaceMuted,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `18px ${fontFamilies.semiBold}`,
        }}
      />
    </Sheet>
  );
}

export function BrowserOptionPicker({
  isOpen,
  title,
  labels,
  selectedIndex,
  onConfirm,
  onDismiss,
}: OptionPickerProps): ReactNode {
  const options = labels.map((label, index) => ({ label, value: index }));
  return (
    isOpen && (
      <OptionSheet
        title={title}
        options={options}
        selectedValues={[selectedIndex]}
        onSelect={onConfirm}
        onClose={onDismiss}
      />
    )
  );
}
