import { screen, waitFor } from '@testing-library/react-native';
import { createProfile, updateRecord } from '../support/fixtures';
import { pressButton } from '../support/interactions';
import { phone } from '../support/TestPhone';

const NOT_ENABLED = 'Account not enabled, contact the office.';

async function signInStudent() {
  const student = await createProfile();
  await phone.signIn(student);
  await screen.findByRole('tab', { name: 'Exams' });
  return student;
}

it('refuses an account without a profile', async () => {
  await phone.signIn({ email: 'guest@accademia.example' });

  expect(await screen.findByText(NOT_ENABLED)).toBeOnTheScreen();
});

it('keeps the refresh token in secure storage only', async () => {
  await signInStudent();

  expect(phone.secureStorage.getContents()).toContain('refreshToken');
  expect(phone.storage.getContents()).not.toContain('refreshToken');
});

it('restores the session at launch', async () => {
  const student = await signInStudent();

  await phone.relaunchFromCache('online');
  await updateRecord('profiles', student.id, { fullName: 'Anna Riva' });

  expect(await screen.findByText('AR')).toBeOnTheScreen();
});

it('signs out as soon as the profile is deactivated', async () => {
  const student = await signInStudent();

  await updateRecord('profiles', student.id, { isActive: false });

  expect(await screen.findByText(NOT_ENABLED)).toBeOnTheScreen();
});

it('erases the cache and the tokens at an offline sign-out', async () => {
  const student = await signInStudent();
  await phone.relaunchFromCache('offline');

  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');

  await screen.findByText('Sign in with academy account');
  await waitFor(() => expect(phone.secureStorage.getContents()).not.toContain('refreshToken'));
  expect(phone.storage.getContents()).not.toContain(student.id);
});
