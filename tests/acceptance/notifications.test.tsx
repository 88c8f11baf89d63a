import { HOUR_MS } from '@cavalletto/domain/common/time';
import { screen, waitFor } from '@testing-library/react-native';
import { requireRecord } from '../../backend/src/common/records';
import { triggerScheduledJob } from '../../dev/server/scheduler';
import { applyPushToReminders } from '../../src/services/settings/reminders';
import { callAs, cancelBooking } from '../support/callAs';
import { buildTestPush } from '../support/deliveryBuilders';
import {
  createBookableExam,
  createBooking,
  createProfile,
  createStaff,
  updateRecord,
} from '../support/fixtures';
import { openTab, pressButton, pressControl, selectOption } from '../support/interactions';
import {
  listEmails,
  listPushes,
  sendPush,
  setDeliveryFaults,
  waitForEmail,
  waitForPush,
  waitForPushToken,
} from '../support/outbox';
import { phone } from '../support/TestPhone';

// Thursday, 09:30 in Rome.
const EXAM_TIME = Date.parse('2040-02-09T08:30Z');
const REMINDER_TIME = Date.parse('2040-02-08T08:30Z');

function waitForReminders(expectedReminders) {
  return waitFor(() => expect(phone.notifications.reminders).toMatchObject(expectedReminders));
}

function waitForDisplayedTitles(expectedTitles) {
  return waitFor(() =>
    expect(phone.notifications.displayedNotifications.map(({ title }) => title)).toEqual(
      expectedTitles,
    ),
  );
}

function waitForProfile({ id }, expectedFields) {
  return waitFor(async () =>
    expect(await requireRecord('profiles', id)).toMatchObject(expectedFields),
  );
}

async function signInToBook(sessionFields = {}) {
  const exam = await createBookableExam({ startsAt: EXAM_TIME, ...sessionFields });
  await phone.signIn(exam.student);
  await openTab('Exams');
  return exam;
}

function pressBook() {
  return pressButton(/^Book Pittura 2/);
}

/** Signs in a student who booked on another phone, and waits for the reminder. */
async function signInWithBooking() {
  const exam = await createBookableExam({ startsAt: EXAM_TIME });
  const booking = await createBooking(exam.student, exam.session);
  await phone.signIn(exam.student);
  await waitForReminders([{ firesAt: REMINDER_TIME }]);
  return { ...exam, booking, token: await waitForPushToken(exam.student) };
}

async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');
}

describe('confirmations', () => {
  afterEach(() => setDeliveryFaults({}));

  it('acceptance 8: a booking sends a push and an email, and sets a reminder 24 hours before', async () => {
    const { student } = await signInToBook();
    await waitForPushToken(student);

    await pressBook();

    expect(await screen.findByText('Reminder set')).toBeOnTheScreen();
    expect(screen.getByText('Wed 8 Feb, 09:30 · 24 hours before')).toBeOnTheScreen();
    await waitForDisplayedTitles([expect.stringMatching(/booked for Pittura 2$/)]);
    await waitForEmail(student, { subject: expect.stringMatching(/booked for Pittura 2$/) });
    await waitForReminders([{ title: 'Exam tomorrow: Pittura 2', firesAt: REMINDER_TIME }]);
  });

  it.each([
    ['down', { failureCount: 100 }],
    ['slower than the 15 s request timeout', { delayMs: 16_000 }],
  ])('confirms a booking while push and SMTP are both %s', async (_case, faults) => {
    const { student } = await signInToBook();
    await waitForPushToken(student);
    await setDeliveryFaults(faults);

    await pressBook();

    expect(await screen.findByText('Reminder set')).toBeOnTheScreen();
    expect([await listPushes(student), await listEmails(student)]).toEqual([[], []]);
  });

  it('adds the exam to the calendar', async () => {
    await signInToBook();
    await pressBook();

    await pressButton('Add to calendar');

    expect(await screen.findByText('Added to your calendar')).toBeOnTheScreen();
    expect(phone.calendar.addEntry).toHaveBeenCalledWith({
      title: 'Exam: Pittura 2',
      location: 'Aula Magna',
      startsAt: EXAM_TIME,
      endsAt: Date.parse('2040-02-09T10:30Z'),
    });
  });

  it('explains the permission before asking, then sets the reminder', async () => {
    phone.notifications.permission = 'undetermined';
    await signInToBook();
    await pressBook();
    await screen.findByText(/^Turn on notifications to be reminded 24 hours before/);
    expect(phone.notifications.permission).toBe('undetermined');

    await pressButton('Turn on notifications');

    await waitForReminders([{ firesAt: REMINDER_TIME }]);
  });

  it('says that there is no reminder when its time has passed', async () => {
    await signInToBook({
      startsAt: Date.now() + 5 * HOUR_MS,
      bookingClosesAt: Date.now() + HOUR_MS,
    });

    await pressBook();

    await screen.findByText('The exam is too close for a reminder 24 hours before.');
    expect(phone.notifications.reminders).toEqual([]);
  });

  it('says that there is no reminder when the system refuses it', async () => {
    jest.spyOn(phone.notifications, 'replaceReminders').mockRejectedValue(new Error('Refused'));
    const { student, session } = await createBookableExam();
    const booking = await createBooking(student, session);
    await phone.signIn(student);

    phone.notifications.openNotification({ deepLink: `bookings/${booking.id}` });

    expect(await screen.findByText(/^This phone could not set it/)).toBeOnTheScreen();
  });
});

describe('pushes', () => {
  it('opens the exam session from the deadline push', async () => {
    const { student } = await signInToBook({ bookingClosesAt: Date.now() + 47 * HOUR_MS });
    await waitForPushToken(student);
    await triggerScheduledJob('sendDeadlineNotices');
    await waitForDisplayedTitles(['Booking closes soon: Pittura 2']);

    phone.notifications.openNotification(phone.notifications.displayedNotifications[0]);

    expect(await screen.findByText('6 of 6 met')).toBeOnTheScreen();
  });

  it('hides a push of a muted category', async () => {
    const { student, token } = await signInWithBooking();
    await pressButton('Settings');
    await pressControl('switch', 'Events');

    await sendPush(
      token,
      buildTestPush({ title: 'Open studios', category: 'event', profileId: student.id }),
    );
    await sendPush(token, buildTestPush({ title: 'Office hours', profileId: student.id }));

    await waitForDisplayedTitles(['Office hours']);
  });

  it('hides a push for another profile', async () => {
    const { student, token } = await signInWithBooking();

    await sendPush(token, buildTestPush({ title: 'Result available', profileId: 'previous-user' }));
    await sendPush(token, buildTestPush({ title: 'Office hours', profileId: student.id }));

    await waitForDisplayedTitles(['Office hours']);
  });
});

describe('reminders', () => {
  it('opens the booking when a reminder launches the app', async () => {
    await signInWithBooking();
    await phone.closeApp();

    phone.notifications.openNotification(phone.notifications.reminders[0]);
    await phone.launchApp();

    expect(await screen.findByText('Your booking')).toBeOnTheScreen();
    expect(await screen.findByText('Reminder set')).toBeOnTheScreen();
  });

  it('removes the reminder of a cancelled booking', async () => {
    const { student, booking } = await signInWithBooking();

    await cancelBooking(student, booking);

    await waitForReminders([]);
  });

  it('follows a change of the exam time', async () => {
    const { session } = await signInWithBooking();

    await updateRecord('examSessions', session.id, { startsAt: Date.parse('2040-02-16T14:00Z') });

    await waitForReminders([{ firesAt: Date.parse('2040-02-15T14:00Z') }]);
  });

  it('follows a moved exam from a background push while the app is closed', async () => {
    const { student, session } = await signInWithBooking();
    await phone.closeApp();
    await callAs(await createStaff(), 'saveExamSession', {
      ...session,
      expectedUpdatedAt: 0,
      startsAt: Date.parse('2040-02-16T14:00Z'),
    });

    await applyPushToReminders(phone, await waitForPush(student, { title: null }));

    expect(phone.notifications.reminders).toMatchObject([
      { firesAt: Date.parse('2040-02-15T14:00Z') },
    ]);
  });

  it('follows a change of the timing', async () => {
    await signInWithBooking();
    await pressButton('Settings');

    await selectOption(/^Exam reminder/, '3 hours before');

    await waitForReminders([{ firesAt: Date.parse('2040-02-09T05:30Z') }]);
  });

  it('follows a change of the language', async () => {
    await signInWithBooking();
    await pressButton('Settings');

    await selectOption(/^Language/, 'Italiano');

    await waitForReminders([{ title: 'Esame domani: Pittura 2' }]);
  });
});

describe('settings', () => {
  it('acceptance 12: shows "Notifications off" until the user returns from the system settings', async () => {
    phone.notifications.permission = 'denied';
    await phone.signIn(await createProfile());
    await pressButton('Settings');
    expect(await screen.findByText('Notifications off')).toBeOnTheScreen();

    await pressButton('Open system settings');
    phone.returnToForeground();

    await waitFor(() => expect(screen.queryAllByText('Notifications off').length).toBe(0));
  });

  it('dismisses the invitation above the feed without asking the system', async () => {
    phone.notifications.permission = 'undetermined';
    await phone.signIn(await createProfile());
    await openTab('Notices');
    await screen.findByText('Hear about changes first');

    await pressButton('Not now');

    expect(screen.queryByText('Hear about changes first')).not.toBeOnTheScreen();
    expect(phone.notifications.permission).toBe('undetermined');
  });

  it('copies offline changes to the profile after a relaunch', async () => {
    const { student } = await signInWithBooking();
    await phone.setNetworkState('offline');
    await pressButton('Settings');
    await pressControl('switch', 'Events');
    await selectOption(/^Language/, 'Italiano');
    await screen.findByText('Impostazioni');

    await phone.closeApp();
    await phone.setNetworkState('online');
    await phone.launchApp();

    await waitForProfile(student, { locale: 'it', mutedCategories: ['event'] });
  });

  it('follows a language chosen later on another phone', async () => {
    const { student } = await signInWithBooking();
    await pressButton('Settings');
    await selectOption(/^Language/, 'Italiano');
    await waitForProfile(student, { locale: 'it' });

    await updateRecord('profiles', student.id, { locale: 'en' });

    expect(await screen.findByText('Notify me about')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('removes the reminders offline', async () => {
    await signInWithBooking();
    await phone.setNetworkState('offline');

    await signOut();

    await waitForReminders([]);
  });

  it('unregisters the token on reconnect, also after a relaunch', async () => {
    const { student } = await signInWithBooking();
    await phone.setNetworkState('offline');
    await signOut();
    await screen.findByText('Sign in with academy account');
    await phone.closeApp();
    await phone.launchApp();

    await phone.setNetworkState('online');

    await waitForProfile(student, { pushToken: null });
  });

  it('removes the reminders and the token when the profile is deactivated', async () => {
    const { student } = await signInWithBooking();

    await updateRecord('profiles', student.id, { isActive: false });

    await waitForReminders([]);
    await waitForProfile(student, { pushToken: null });
  });
});
