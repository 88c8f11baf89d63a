import type { Profile } from '@cavalletto/domain/people/types';
import { emailSchema } from '@cavalletto/domain/common/schemas';
import { studentNumberSchema } from '@cavalletto/domain/people/profileSchema';
import { compact, difference, trimStart } from 'es-toolkit';
import { findProfilesByField } from '../../people/profileRecords';
import type { Chunk } from './types';

export interface ProfileIndex {
  findByEmail: (email: string) => Profile | undefined;
  findByStudentNumber: (studentNumber: string) => Profile | undefined;
}

/** A spreadsheet turns 024117 into 24117, which is still that student's number. */
export function matchesStudentNumber(cellText: string, storedNumber: string): boolean {
  return [storedNumber, trimStart(storedNumber, '0')].includes(cellText.toUpperCase());
}

/** Reads the profiles that have an email or a student number of the chunk. */
export async function readProfileIndex({ rows, transaction }: Chunk): Promise<ProfileIndex> {
  const emails = compact(rows.map(({ cells }) => emailSchema.safeParse(cells.email).data));
  const emailOwners = await findProfilesByField('email', emails, transaction);

  const numbers = rows.map(({ cells }) => studentNumberSchema.safeParse(cells.studentNumber).data);
  const unreadNumbers = difference(
    numbers,
    emailOwners.map(({ studentNumber }) => studentNumber),
  );
  const numberOwners = await findProfilesByField(
    'studentNumber',
    compact(unreadNumbers),
    transaction,
  );

  const profiles = [...emailOwners, ...numberOwners];
  const profilesByEmail = new Map(profiles.map((profile) => [profile.email, profile]));
  const profilesByNumber = new Map(profiles.map((profile) => [profile.studentNumber, profile]));
  return {
    findByEmail: (email) => profilesByEmail.get(email.toLowerCase()),
    findByStudentNumber: (studentNumber) => profilesByNumber.get(studentNumber.toUpperCase()),
  };
}
