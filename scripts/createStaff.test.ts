import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { ensureStaffProfile } from '../backend/src/people/ensureStaffProfile';
import { createProfile, createStaff, listRecords } from '../tests/support/fixtures';

const EMAIL = 'paola@accademia.example';

/** The child process inherits the emulator's address from this one. */
function runScript(options: Record<string, string>) {
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  return promisify(execFile)('npm', ['run', '--silent', 'create-staff', '--', ...flags]);
}

it('creates an active staff profile in the given project', async () => {
  await runScript({
    project: process.env.GCLOUD_PROJECT,
    email: 'Paola@Accademia.example',
    name: 'Paola Rinaldi',
  });

  expect(await listRecords('profiles')).toMatchObject([
    { email: EMAIL, fullName: 'Paola Rinaldi', role: 'staff', isActive: true },
  ]);
});

it('prints the usage and exits with 1 without a project', async () => {
  await expect(runScript({ email: EMAIL, name: 'Paola Rinaldi' })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage: npm run create-staff'),
  });
});

it('creates nothing when the email is already that of a staff profile', async () => {
  await createStaff({ email: EMAIL });

  expect(await ensureStaffProfile(EMAIL, 'Paola Rinaldi')).toBe(false);
  expect(await listRecords('profiles')).toHaveLength(1);
});

it('refuses the email of a student', async () => {
  await createProfile({ email: EMAIL });

  await expect(ensureStaffProfile(EMAIL, 'Paola Rinaldi')).rejects.toMatchObject({
    refusalCode: 'email_taken',
  });
});
