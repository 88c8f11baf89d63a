import { emailSchema } from '@cavalletto/domain/common/schemas';
import type { ImportRow } from '@cavalletto/domain/imports/types';
import { studentNumberSchema } from '@cavalletto/domain/people/profileSchema';
import type { Profile } from '@cavalletto/domain/people/types';
import { compact, range } from 'es-toolkit';
import { findProfilesByField } from '../../people/profileRecords';
import { listValidValues } from './rowChecks';
import type { Chunk } from './types';

const MAX_DROPPED_ZERO_COUNT = 5;

export interface ProfileIndex {
  findByEmail: (email: string) => Profile | undefined;
  findByStudentNumber: (studentNumber: string) => Profile | undefined;
  /** Returns the profile whose number is `studentNumber` after leading zeros, if there is just one. */
  findByZeroPaddedNumber: (studentNumber: string) => Profile | undefined;
}

/** A spreadsheet turns 024117 into 24117. Returns the numbers that `studentNumber` may have been. */
function listZeroPaddedNumbers(studentNumber: string): string[] {
  return range(1, MAX_DROPPED_ZERO_COUNT + 1).map((count) => '0'.repeat(count) + studentNumber);
}

export function matchesStudentNumber(cellText: string, storedNumber: string): boolean {
  return [cellText.toUpperCase(), ...listZeroPaddedNumbers(cellText)].includes(storedNumber);
}

/** Reads the profiles that have an email or a student number of the chunk. */
export async function readProfileIndex({ rows, transaction }: Chunk): Promise<ProfileIndex> {
  const profilesByEmail = new Map<string, Profile>();
  const profilesByNumber = new Map<string, Profile>();

  async function loadProfiles(field: 'email' | 'studentNumber', values: string[]): Promise<void> {
    for (const profile of await findProfilesByField(field, values, transaction)) {
      profilesByEmail.set(profile.email, profile);
      if (profile.studentNumber) profilesByNumber.set(profile.studentNumber, profile);
    }
  }

  function listUnmatchedNumbers(selectedRows: ImportRow[]): string[] {
    const cellTexts = selectedRows.map(({ cells }) => cells.studentNumber);
    return listValidValues(studentNumberSchema, cellTexts).filter(
      (studentNumber) => !profilesByNumber.has(studentNumber),
    );
  }

  const rowsWithoutEmail = rows.filter(({ cells }) => !cells.email);
  const emailTexts = rows.map(({ cells }) => cells.email);
  await loadProfiles('email', listValidValues(emailSchema, emailTexts));
  await loadProfiles('studentNumber', listUnmatchedNumbers(rows));
  await loadProfiles(
    'studentNumber',
    listUnmatchedNumbers(rowsWithoutEmail).flatMap(listZeroPaddedNumbers),
  );

  return {
    findByEmail: (email) => profilesByEmail.get(email.toLowerCase()),
    findByStudentNumber: (studentNumber) => profilesByNumber.get(studentNumber.toUpperCase()),
    findByZeroPaddedNumber(studentNumber) {
      const numbers = listZeroPaddedNumbers(studentNumber);
      const matches = compact(numbers.map((number) => profilesByNumber.get(number)));
      return matches.length === 1 ? matches[0] : undefined;
    },
  };
}
