import { buildDeepLink } from '@cavalletto/domain/common/deepLinks';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  createBookableExam,
  createBooking,
  createEnrolledStudent,
  createModule,
  createProfile,
  createStaff,
  createTeacher,
  listRecords,
  updateRecord,
} from '../support/fixtures';
import { interceptCallable } from '../support/interceptCallable';
import {
  openTab,
  pressButton,
  pressControl,
  renderWholeList,
  selectOption,
  typeText,
} from '../support/interactions';
import { createNotice, createNotices } from '../support/noticeFixtures';
import { phone } from '../support/TestPhone';

async function openNotices(profile) {
  await phone.signIn(profile);
  await openTab('Notices');
}

function waitForTabName(expectedName: string) {
  return waitFor(() =>
    expect(screen.getByRole('tab', { name: /^Notices/ })).toHaveAccessibleName(expectedName),
  );
}

function waitUntilStored(text: string) {
  return waitFor(() => expect(phone.storage.getContents()).toContain(text));
}

describe('feed', () => {
  it('lowers the unread count when a notice is opened', async () => {
    await createNotices(2);
    await openNotices(await createProfile());
    await waitForTabName('Notices, 2 unread');

    await pressButton(/^Unread, Notice 0/);
    await pressButton('Back');

    await waitForTabName('Notices, 1 unread');
    expect(screen.getByLabelText(/^Unread/)).toHaveTextContent(/Notice 1/);
  });

  it('marks the notices of every page as read', async () => {
    await createNotices(22);
    await openNotices(await createProfile());
    await screen.findByLabelText(/^Unread, Notice 0/);
    renderWholeList();
    await pressButton('Show older notices');
    await screen.findByLabelText(/^Unread, Notice 21/);
    await waitForTabName('Notices, 20+ unread');

    await pressButton('Mark all as read');

    await waitForTabName('Notices');
    expect(screen.queryAllByLabelText(/^Unread/)).toHaveLength(0);
  });

  it('filters by category', async () => {
    await createNotice({ title: 'Office hours', category: 'office' });
    await createNotice({ title: 'Winter show', category: 'event' });
    await openNotices(await createProfile());
    await screen.findByText('Office hours');

    fireEvent.press(screen.getByLabelText('Event'));

    expect(await screen.findByText('Winter show')).toBeOnTheScreen();
    expect(screen.queryByText('Office hours')).toBeNull();
  });

  it('acceptance 12: lists a new notice after a refresh when push permission is denied', async () => {
    phone.notifications.permission = 'denied';
    await openNotices(await createProfile());
    await screen.findByText('No notices yet');

    await createNotice({ title: 'Office hours' });
    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

    expect(await screen.findByText('Office hours')).toBeOnTheScreen();
  });

  it('opens the booking that a notice links to', async () => {
    const { student, session } = await createBookableExam();
    const booking = await createBooking(student, session);
    await createNotice({ title: 'Seat confirmed', deepLink: buildDeepLink('Booking', booking.id) });
    await openNotices(student);

    await pressButton(/Seat confirmed/);
    await pressButton('View booking');

    expect(await screen.findByText('Aula Magna')).toBeOnTheScreen();
  });

  it('removes a module’s notices from the phone when the student leaves the module', async () => {
    const student = await createProfile({ moduleIds: ['painting'] });
    await createNotice({ title: 'Bring a canvas', audience: 'module', audienceValue: 'painting' });
    await openNotices(student);
    await waitUntilStored('Bring a canvas');

    await updateRecord('profiles', student.id, { moduleIds: [] });

    await screen.findByText('No notices yet');
    await waitFor(() => expect(phone.storage.getContents()).not.toContain('Bring a canvas'));
  });

  it('shows a second account on the same phone nothing of the first', async () => {
    const firstStudent = await createProfile();
    await createNotice({ title: 'Office hours' });
    await createNotice({
      title: 'Your result',
      audience: 'profile',
      audienceValue: firstStudent.id,
    });
    await openNotices(firstStudent);
    await pressButton('Mark all as read');
    await waitUntilStored('Your result');
    await pressButton('Settings');
    await pressButton('Sign out');
    await pressButton('Sign out of this phone');

    await openNotices(await createProfile({ fullName: 'Marco Bellini' }));

    expect(await screen.findByLabelText(/^Unread, Office hours/)).toBeOnTheScreen();
    expect(screen.queryByText('Your result')).toBeNull();
    expect(phone.storage.getContents()).not.toContain('Your result');
  });
});

describe('offline', () => {
  async function relaunchOfflineWithNotice() {
    const notice = await createNotice({ title: 'Office hours', body: 'Open from 9:30.' });
    await phone.signIn(await createProfile());
    await waitForTabName('Notices, 1 unread');
    await phone.relaunchFromCache('offline');
    return notice;
  }

  it('acceptance 11: Notices opens offline with the banner, though its tab was never opened', async () => {
    await relaunchOfflineWithNotice();

    await openTab('Notices');

    expect(await screen.findByLabelText(/^Unread, Office hours/)).toBeOnTheScreen();
    expect(screen.getByText(/^Offline – updated at \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('saves at the next launch the read of a notice that was opened offline', async () => {
    const notice = await relaunchOfflineWithNotice();
    await openTab('Notices');
    await pressButton(/Office hours/);
    await screen.findByRole('heading', { name: 'Office hours' });

    await phone.closeApp();
    await phone.setNetworkState('online');
    await phone.launchApp();

    await waitFor(async () =>
      expect(await listRecords('noticeReads')).toMatchObject([{ noticeId: notice.id }]),
    );
  });
});

describe('composer', () => {
  async function writeDraft(author) {
    await openNotices(author);
    await pressButton('New notice');
    await typeText('Title', 'Bring a canvas');
    await typeText('Message', 'We start in oils.');
  }

  async function sendDraftAndLoseReply() {
    await writeDraft(await createStaff());
    const inputs = interceptCallable('sendNotice', async (sendRequest) => {
      const response = await sendRequest();
      if (inputs.length === 1) throw new TypeError('Network request failed');
      return response;
    });
    await pressButton('Send notice');
    await screen.findByRole('button', { name: 'Try again' });
  }

  it('offers a teacher only their own modules', async () => {
    const teacher = await createTeacher();
    await createModule({ title: 'Pittura 2', teacherId: teacher.id });
    await createModule({ title: 'Scultura' });
    await writeDraft(teacher);

    await pressButton('Module');

    expect(await screen.findByRole('radio', { name: 'Pittura 2' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Scultura' })).toBeNull();
  });

  it('counts the recipients of the selected audience before sending', async () => {
    await createEnrolledStudent(await createModule({ title: 'Pittura 2' }));
    await createProfile();
    await writeDraft(await createStaff());
    await screen.findByText('3 people will receive this notice.');

    await pressControl('radio', 'A module');
    await selectOption('Module', 'Pittura 2');

    expect(await screen.findByText('2 people will receive this notice.')).toBeOnTheScreen();
  });

  it('sends the draft once when it is retried after a lost reply', async () => {
    await sendDraftAndLoseReply();

    await pressButton('Try again');

    await screen.findByText('Notice sent');
    expect(await listRecords('notices')).toMatchObject([{ title: 'Bring a canvas' }]);
  });

  it('asks before it sends a draft that was edited after a lost reply', async () => {
    await sendDraftAndLoseReply();
    await typeText('Title', 'Bring two canvases');

    await pressButton('Try again');
    await screen.findByText(/^Your earlier attempt was sent/);
    await pressButton('Send notice');

    await screen.findByText('Notice sent');
    expect(await listRecords('notices')).toHaveLength(2);
  });

  it('withdraws a notice from Sent', async () => {
    const teacher = await createTeacher();
    await createNotice({ title: 'Bring a canvas', authorId: teacher.id });
    await openNotices(teacher);
    await pressControl('radio', 'Sent');

    await pressButton(/^Bring a canvas/);
    await pressButton('Withdraw');
    await pressButton('Withdraw notice');

    expect(await screen.findByText('Nothing sent yet')).toBeOnTheScreen();
  });
});
