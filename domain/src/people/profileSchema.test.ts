import { expect, it } from 'vitest';
import { profileFieldsSchema } from './profileSchema';

const FIELDS = {
  fullName: 'Giulia Ferri',
  email: 'giulia@accademia.example',
  role: 'student',
  year: 2,
  studentNumber: '024158',
  programmeId: 'pittura',
};

it.each([
  ['fullName', ' Giulia \t Ferri ', 'Giulia Ferri'],
  ['email', ' Giulia@Accademia.Example ', 'giulia@accademia.example'],
  ['studentNumber', ' 007a ', '007A'],
  ['studentNumber', ' ', null],
])('normalises %s %j to %j', (field, value, expectedValue) => {
  expect(profileFieldsSchema.parse({ ...FIELDS, [field]: value })[field]).toBe(expectedValue);
});

it('clears the student fields of a teacher', () => {
  expect(profileFieldsSchema.parse({ ...FIELDS, role: 'teacher' })).toMatchObject({
    year: null,
    studentNumber: null,
    programmeId: null,
  });
});

it.each([
  ['fullName', ' '],
  ['fullName', 'a'.repeat(201)],
  ['email', 'giulia'],
  ['role', 'administrator'],
  ['year', null],
  ['year', 6],
  ['studentNumber', '1'.repeat(21)],
  ['programmeId', 'a/b'],
])('refuses an invalid %s (case %#)', (field, value) => {
  const { error } = profileFieldsSchema.safeParse({ ...FIELDS, [field]: value });

  expect(error.issues).toMatchObject([{ path: [field] }]);
});
