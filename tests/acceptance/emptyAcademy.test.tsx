import { parseAcademyTime } from '@cavalletto/domain/common/time';
import { screen } from '@testing-library/react-native';
import { ensureStaffProfile } from '../../backend/src/people/ensureStaffProfile';
import { ServerClock } from '../../src/services/firebase/ServerClock';
import { pressButton, pressControl, selectOption, typeText } from '../support/interactions';
import { phone } from '../support/TestPhone';

const STAFF_EMAIL = 'paola.rinaldi@accademia.example';
const STUDENT_EMAIL = 'giulia.ferri@accademia.example';

// Fixes the defaults of the forms: the academic year and the lesson's date.
beforeEach(() => {
  jest
    .spyOn(ServerClock.prototype, 'getTime')
    .mockReturnValue(parseAcademyTime('2026-01-13', '08:30'));
});

async function addRoom() {
  await pressButton('Add a room');
  await typeText('Name', 'Gipsoteca');
  await typeText('Capacity', '30');
  await pressButton('Save room');
}

async function addPerson(stepName: string, fullName: string, email: string) {
  await pressButton(stepName);
  await typeText('Full name', fullName);
  await typeText('Email', email);
  await pressButton('Add profile');
}

async function addModule() {
  await pressButton('Add a module');
  await typeText('Title', 'Pittura 1');
  await typeText('Code', 'PIT1');
  await typeText('Credits', '12');
  await typeText('Hours', '150');
  await selectOption('Teacher', 'Elena Conti');
  await pressButton('Save module');
}

async function enrolStudent() {
  await pressButton('Enrol the student');
  await pressButton('Students');
  await pressControl('checkbox', /Giulia Ferri/);
  await pressButton('Done');
  await pressButton('Modules');
  await pressControl('checkbox', 'Pittura 1');
  await pressButton('Done');
  await pressButton('Enrol');
}

async function addLesson() {
  await pressButton('Add a lesson');
  await selectOption('Module', 'Pittura 1');
  await selectOption('Room', 'Gipsoteca');
  await pressButton('Add lesson');
}

async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');
}

it('acceptance 1: a student sees the lesson that staff created from an empty database', async () => {
  await ensureStaffProfile(STAFF_EMAIL, 'Paola Rinaldi');
  await phone.signIn({ email: STAFF_EMAIL });

  await addRoom();
  await addPerson('Add a teacher', 'Elena Conti', 'elena.conti@accademia.example');
  await addModule();
  await addPerson('Add a student', 'Giulia Ferri', STUDENT_EMAIL);
  await enrolStudent();
  await addLesson();
  await signOut();
  await phone.signIn({ email: STUDENT_EMAIL });

  await screen.findByRole('tab', { name: 'Study plan' });
  expect(
    await screen.findByRole('button', { name: /Pittura 1.*Gipsoteca.*Elena Conti/ }),
  ).toBeOnTheScreen();
});
