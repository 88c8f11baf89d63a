import { buildExamEvent } from '@cavalletto/domain/exams/examNotices';
import type { Reminder } from '@cavalletto/domain/settings/reminders';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useBookedExams } from '../hooks/exams/useBookedExams';
import { useForegroundCount } from '../hooks/settings/useForegroundCount';
import { reconcileReminders } from '../services/settings/reminders';
import { createRequiredContext } from './createRequiredContext';
import { useNotificationPermission } from './NotificationPermissionContext';
import { useProfile } from './ProfileContext';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';

interface RemindersState {
  /** What the system accepted at the last reconciliation; empty when it failed. */
  reminders: Reminder[];
  /** True until `reminders` reflects the current bookings, settings and permission. */
  isReconciling: boolean;
}

const [RemindersContext, useReminders] = createRequiredContext<RemindersState>('RemindersContext');

export { useReminders };

/** Reconciles a student's reminders at launch, on foreground and whenever their input changes. */
export function RemindersProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const profileId = useProfile().id;
  const { reminderHoursBefore, locale } = useSettings();
  const { permission } = useNotificationPermission();
  const foregroundCount = useForegroundCount();
  const bookedExams = useBookedExams(profileId).data ?? [];
  const [result, setResult] = useState<{ inputKey: string; reminders: Reminder[] }>();

  const update = {
    profileId,
    options: { reminderHoursBefore, locale },
    exams: bookedExams.map((exam) =>
      buildExamEvent(exam.booking.id, exam, exam.booking.status !== 'booked'),
    ),
  };
  // `update` is a new object at each render, so the effect depends on its content.
  const inputKey = JSON.stringify([update, permission]);

  const reconcileInput = useEffectEvent(() => {
    reconcileReminders(services, update).then(
      (reminders) => setResult({ inputKey, reminders }),
      () => setResult({ inputKey, reminders: [] }),
    );
  });
  useEffect(() => reconcileInput(), [foregroundCount, inputKey]);

  return (
    <RemindersContext
      value={{ reminders: result?.reminders ?? [], isReconciling: result?.inputKey !== inputKey }}
    >
      {children}
    </RemindersContext>
  );
}
