import { randomUUID } from 'node:crypto';
import type { Locale } from '@cavalletto/domain/common/locale';
import { emailSchema } from '@cavalletto/domain/common/schemas';
import { normalizeText } from '@cavalletto/domain/common/search';
import { cellSchemas } from '@cavalletto/domain/imports/cells';
import { rowMessages } from '@cavalletto/domain/imports/rowMessages';
import type { ImportRow, TextsByField } from '@cavalletto/domain/imports/types';
import type { Programme } from '@cavalletto/domain/modules/types';
import { peopleMessages } from '@cavalletto/domain/people/messages';
import {
  applyProfileFields,
  buildProfile,
  type ProfileFields,
} from '@cavalletto/domain/people/profile';
import { profileFieldsSchema } from '@cavalletto/domain/people/profileSchema';
import type { Profile } from '@cavalletto/domain/people/types';
import { compact } from 'es-toolkit';
import * as z from 'zod';
import { isAlreadySaved } from '../../common/editConflict';
import { parseInput } from '../../common/runCallable';
import { createRowRefusal, parseCells } from './rowChecks';
import { matchesStudentNumber, type ProfileIndex } from './profileIndex';
import type { Chunk, RowChange } from './types';

const personCellsSchema = z.object({
  email: emailSchema,
  role: cellSchemas.role.optional(),
  year: cellSchemas.year.optional(),
  studentNumber: cellSchemas.studentNumber.optional(),
});

function resolveFullName({ name, surname }: TextsByField, stored: Profile | null): string {
  // With a surname column, one blank part must not shorten a stored name.
  const isComplete = name && surname !== '';
  if (isComplete) return compact([name, surname]).join(' ');
  if (stored) return stored.fullName;
  throw createRowRefusal(name ? 'surname' : 'name', (messages) => messages.nameRequired);
}

function resolveStudentNumber(
  { studentNumber }: TextsByField,
  stored: Profile | null,
): string | null {
  const storedNumber = stored?.studentNumber ?? null;
  if (!studentNumber) return storedNumber;
  return storedNumber && matchesStudentNumber(studentNumber, storedNumber)
    ? storedNumber
    : studentNumber;
}

function resolveProgrammeId(
  cells: TextsByField,
  stored: Profile | null,
  programmes: Programme[],
): string | null {
  if (!cells.programme) return stored?.programmeId ?? null;
  const normalizedName = normalizeText(cells.programme);
  const programme = programmes.find(({ name }) => normalizeText(name) === normalizedName);
  if (!programme) throw createRowRefusal('programme', (messages) => messages.unknownProgramme);
  if (programme.isArchived && programme.id !== stored?.programmeId) {
    throw createRowRefusal('programme', (_messages, locale) =>
      peopleMessages[locale].programmeArchived(programme.name),
    );
  }
  return programme.id;
}

function formatProfile(profile: Profile, programmes: Programme[], locale: Locale): TextsByField {
  return {
    email: profile.email,
    role: rowMessages[locale].roles[profile.role],
    name: profile.fullName,
    year: profile.year?.toString(),
    studentNumber: profile.studentNumber ?? undefined,
    programme: programmes.find(({ id }) => id === profile.programmeId)?.name,
  };
}

function applyFields(
  stored: Profile | null,
  fields: Omit<ProfileFields, 'id'>,
  now: number,
): Profile {
  if (!stored) return buildProfile({ ...fields, id: randomUUID() }, now);
  return isAlreadySaved(stored, fields)
    ? stored
    : applyProfileFields(stored, { ...fields, id: stored.id }, now);
}

export function evaluatePerson(
  { caller: { locale }, defaults, now }: Chunk,
  row: ImportRow,
  profiles: ProfileIndex,
  programmes: Programme[],
): RowChange<Profile> {
  const { email, role, year } = parseCells(personCellsSchema, row, locale);
  const stored = profiles.findByEmail(email) ?? null;
  if (stored && role && role !== stored.role) {
    throw createRowRefusal('role', (messages) => messages.roleDiffers(messages.roles[stored.role]));
  }
  const input = {
    email,
    fullName: resolveFullName(row.cells, stored),
    role: role ?? stored?.role ?? defaults.role,
    year: year ?? stored?.year ?? null,
    studentNumber: resolveStudentNumber(row.cells, stored),
    programmeId: resolveProgrammeId(row.cells, stored, programmes),
  };
  const fields = parseInput(profileFieldsSchema, input, locale);
  const numberOwner = fields.studentNumber && profiles.findByStudentNumber(fields.studentNumber);
  if (numberOwner && numberOwner.id !== stored?.id) {
    throw createRowRefusal('studentNumber', () =>
      peopleMessages[locale].studentNumberTaken(numberOwner.fullName),
    );
  }
  return {
    stored,
    record: applyFields(stored, fields, now),
    title: fields.fullName,
    uniqueKeys: compact([email, fields.studentNumber]),
    formatFields: (profile) => formatProfile(profile, programmes, locale),
  };
}
