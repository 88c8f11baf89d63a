import { LOCALES } from '@cavalletto/domain/common/locale';
import { examEventSchema, type PushPayload } from '@cavalletto/domain/notices/push';
import type { ExamEvent } from '@cavalletto/domain/notices/types';
import {
  listExpectedReminders,
  mergeExamEvents,
  type Reminder,
  type ReminderOptions,
} from '@cavalletto/domain/settings/reminders';
import * as z from 'zod';
import { readSignedInProfileId } from '../auth/account';
import { parseJson } from '../parseJson';
import { createSerialQueue } from '../serialQueue';
import type { DeviceServices } from '../types';

const STORAGE_KEY = 'cavalletto.reminders';

/** The last input of `reconcileReminders`. A background task has no query cache to read it from. */
const storedInputSchema = z.object({
  exams: z.array(examEventSchema),
  options: z.object({ reminderHoursBefore: z.number(), locale: z.enum(LOCALES) }),
});

type ReminderServices = Pick<DeviceServices, 'storage' | 'notifications'>;

interface ReminderUpdate {
  profileId: string;
  exams: ExamEvent[];
  /** Defaults to the options of the previous update. */
  options?: ReminderOptions;
}

const runSerially = createSerialQueue();

/**
 * Merges `update` into the stored exams, makes the scheduled reminders match, and returns them.
 * It changes nothing unless `update.profileId` is signed in.
 */
export function reconcileReminders(
  { storage, notifications }: ReminderServices,
  update: ReminderUpdate,
): Promise<Reminder[]> {
  return runSerially(async () => {
    const storedInput = parseJson(await storage.getItem(STORAGE_KEY), storedInputSchema);
    const options = update.options ?? storedInput?.options;
    if (!options || update.profileId !== (await readSignedInProfileId(storage))) return [];

    const exams = mergeExamEvents(storedInput?.exams ?? [], update.exams).filter(
      ({ startsAt }) => startsAt > Date.now(),
    );
    await storage.setItem(STORAGE_KEY, JSON.stringify({ exams, options }));

    const isPermitted = (await notifications.getPermission()) === 'granted';
    const reminders = isPermitted ? listExpectedReminders(exams, options, Date.now()) : [];
    await notifications.replaceReminders(reminders);
    return reminders;
  });
}

/** Reconciles the reminders with the exam that a push carries, in the foreground or background. */
export async function applyPushToReminders(
  services: ReminderServices,
  { data: { profileId, examEvent } }: PushPayload,
): Promise<void> {
  if (examEvent) await reconcileReminders(services, { profileId, exams: [examEvent] });
}

/** Removes every scheduled and displayed notification. It needs no network. */
export function eraseReminders({ storage, notifications }: ReminderServices): Promise<void> {
  return runSerially(async () => {
    await storage.removeItem(STORAGE_KEY);
    await notifications.replaceReminders([]);
    await notifications.dismissNotifications();
  });
}
