import { pick, sortBy } from 'es-toolkit';
import { getCollection } from '../../backend/src/common/database';
import { queryRecords } from '../../backend/src/common/records';
import type { TestLogin } from '../app/standInClient';
import { FEATURED_NAMES } from '../demo/people';

const LOGIN_WITHOUT_PROFILE: TestLogin = {
  email: 'ospite@accademia.example',
  fullName: 'Account without a profile',
  role: 'student',
};

/** Returns a login for every profile, including those created in the app; featured ones first. */
export async function listTestLogins(): Promise<TestLogin[]> {
  const profiles = await queryRecords(getCollection('profiles'));
  const sortedProfiles = sortBy(profiles, [
    ({ fullName }) =>
      FEATURED_NAMES.includes(fullName) ? FEATURED_NAMES.indexOf(fullName) : Infinity,
    'sortName',
  ]);
  return [
    ...sortedProfiles.map((profile) => pick(profile, ['email', 'fullName', 'role'])),
    LOGIN_WITHOUT_PROFILE,
  ];
}
