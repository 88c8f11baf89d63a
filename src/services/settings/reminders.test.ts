import { MemoryNotifications } from '../../../dev/app/MemoryNotifications';
import { buildTestExamEvent } from '../../../tests/support/deliveryBuilders';
import { MemoryStorage } from '../../../tests/support/MemoryStorage';
import { applyPushToReminders, eraseReminders, reconcileReminders } from './reminders';

const CACHED_UPDATE = {
  profileId: 'student',
  exams: [buildTestExamEvent({ startsAt: Date.parse('2040-02-09T08:30Z') })],
  options: { reminderHoursBefore: 3, locale: 'it' },
};
const MOVED_EXAM = buildTestExamEvent({ sequence: 1, startsAt: Date.parse('2040-02-16T14:00Z') });

async function createServicesWithReminder() {
  const services = { storage: new MemoryStorage(), notifications: new MemoryNotifications() };
  await services.storage.setItem('cavalletto.profileId', 'student');
  await reconcileReminders(services, CACHED_UPDATE);
  return services;
}

function receivePush(services, examEvent, profileId = 'student') {
  return applyPushToReminders(services, { data: { profileId, examEvent } });
}

it('reschedules a moved exam from a push, with the stored timing and language', async () => {
  const services = await createServicesWithReminder();

  await receivePush(services, MOVED_EXAM);

  expect(services.notifications.reminders).toMatchObject([
    { firesAt: Date.parse('2040-02-16T11:00Z'), title: 'Esame oggi: Pittura 2' },
  ]);
});

it('keeps the time of a push when the app then starts from an older cache', async () => {
  const services = await createServicesWithReminder();
  await receivePush(services, MOVED_EXAM);

  await reconcileReminders(services, CACHED_UPDATE);

  expect(services.notifications.reminders).toMatchObject([
    { firesAt: Date.parse('2040-02-16T11:00Z') },
  ]);
});

it('removes the reminder when a push cancels the exam', async () => {
  const services = await createServicesWithReminder();

  await receivePush(services, { ...MOVED_EXAM, isCancelled: true });

  expect(services.notifications.reminders).toEqual([]);
});

it('ignores a push for another profile', async () => {
  const services = await createServicesWithReminder();

  await receivePush(services, { ...MOVED_EXAM, uid: 'other' }, 'previous-user');

  expect(services.notifications.reminders).toMatchObject([{ bookingId: 'booking' }]);
});

it('schedules nothing for a push that arrives during sign-out', async () => {
  const services = await createServicesWithReminder();

  await Promise.all([eraseReminders(services), receivePush(services, MOVED_EXAM)]);

  expect(services.notifications.reminders).toEqual([]);
});
