import { useTranslation } from 'react-i18next';

const HOURS_PER_DAY = 24;

/** Returns a function that formats 24 as "24 hours before" and 48 as "2 days before". */
export function useFormatReminderTiming(): (hoursBefore: number) => string {
  const { t } = useTranslation();
  return (hoursBefore) =>
    hoursBefore > HOURS_PER_DAY
      ? t('settings.reminder.daysBefore', { dayCount: hoursBefore / HOURS_PER_DAY })
      : t('settings.reminder.hoursBefore', { count: hoursBefore });
}
