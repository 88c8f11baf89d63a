import { getReminderTime } from '@cavalletto/domain/settings/reminders';
import { useNotificationPermission } from '../../contexts/NotificationPermissionContext';
import { useReminders } from '../../contexts/RemindersContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useNow } from '../common/useNow';
import type { BookedExam } from '../exams/useBookedExams';

export type ReminderStatus =
  | { state: 'scheduled' | 'pending'; firesAt: number }
  | { state: 'undetermined' | 'denied' | 'tooLate' | 'failed'; firesAt: null };

/** Returns whether the system holds a reminder for the booking and, if it does not, the reason. */
export function useReminderStatus({ booking, session }: BookedExam): ReminderStatus {
  const { permission } = useNotificationPermission();
  const { reminders, isReconciling } = useReminders();
  const expectedTime = getReminderTime(session.startsAt, useSettings().reminderHoursBefore);
  const now = useNow([expectedTime]);
  const reminder = reminders.find(({ bookingId }) => bookingId === booking.id);

  if (expectedTime <= now) return { state: 'tooLate', firesAt: null };
  if (permission === 'undetermined' || permission === 'denied') {
    return { state: permission, firesAt: null };
  }
  if (isReconciling) return { state: 'pending', firesAt: expectedTime };
  if (!reminder) return { state: 'failed', firesAt: null };
  return { state: 'scheduled', firesAt: reminder.firesAt };
}
