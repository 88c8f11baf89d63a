import { REMINDER_HOURS_OPTIONS } from '@cavalletto/domain/settings/reminders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../contexts/SettingsContext';
import { useFormatReminderTiming } from '../../hooks/settings/useFormatReminderTiming';
import { OptionSheet } from '../ui/OptionSheet';

export function ReminderTimingSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatTiming = useFormatReminderTiming();
  const { reminderHoursBefore, changeSettings } = useSettings();
  return (
    <OptionSheet
      title={t('settings.reminder.sheetTitle')}
      options={REMINDER_HOURS_OPTIONS.map((hours) => ({
        value: hours,
        label: formatTiming(hours),
      }))}
      selectedValues={[reminderHoursBefore]}
      onSelect={(hours) => changeSettings({ reminderHoursBefore: hours })}
      onClose={onClose}
    />
  );
}
