import { readFileSync } from 'node:fs';
import { countBy, range, sortBy } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { writeRecords } from '../../../../dev/demo/writeRecords';
import { callAs } from '../../../../tests/support/callAs';
import { createProfile, createStaff, listRecords } from '../../../../tests/support/fixtures';
import { importAs } from '../../../../tests/support/importAs';
import { runImport } from '../../../../tests/support/runImport';
import { requireRecord } from '../../common/records';

const HEADER = 'email,name,role,year,student number,programme';
const email = 'giulia@accademia.example';
let staff;

beforeEach(async () => {
  staff = await createStaff();
});

async function listImportedProfiles() {
  const profiles = await listRecords('profiles');
  return sortBy(
    profiles.filter(({ id }) => id !== staff.id),
    ['email'],
  );
}

function commitRows(cellsOfRows) {
  const rows = cellsOfRows.map((cells, index) => ({ rowNumber: index + 2, cells }));
  return callAs(staff, 'commitImportRows', { kind: 'people', rows, defaults: { role: 'teacher' } });
}

describe('new people', () => {
  it.each(['people-clean.csv', 'people-office.csv'])('are created from %s', async (fileName) => {
    await importAs(staff, 'people', readFileSync(`tests/data/${fileName}`));

    expect(await listImportedProfiles()).toMatchObject([
      {
        email: 'docente1@accademia.example',
        fullName: 'Elena Conti',
        role: 'teacher',
        year: null,
        studentNumber: null,
      },
      {
        email: 'studente1@accademia.example',
        fullName: "Niccolò D'Amico",
        role: 'student',
        year: 2,
        studentNumber: '024117',
      },
      {
        email: 'studente2@accademia.example',
        fullName: 'Özge Şahin',
        role: 'student',
        year: 1,
        studentNumber: '025003',
      },
    ]);
  });

  it('get a public profile and search tokens', async () => {
    await importAs(staff, 'people', [HEADER, `${email},Giulia Ferri,student,2`]);

    const [profile] = await listImportedProfiles();
    expect(profile.searchTokens).toContain('ferri');
    expect(await requireRecord('publicProfiles', profile.id)).toMatchObject({
      fullName: 'Giulia Ferri',
    });
  });

  it('join the programme of that name', async () => {
    await writeRecords({ programmes: [{ id: 'painting', name: 'Pittura', isArchived: false }] });

    await importAs(staff, 'people', [HEADER, `${email},Giulia Ferri,student,2,,PITTURA`]);

    expect(await listImportedProfiles()).toMatchObject([{ programmeId: 'painting' }]);
  });

  it('get the chosen role when the row has none', async () => {
    await importAs(staff, 'people', [HEADER, `${email},Giulia Ferri`], {
      defaults: { role: 'teacher' },
    });

    expect(await listImportedProfiles()).toMatchObject([{ role: 'teacher' }]);
  });

  it('are not written by a preview', async () => {
    const results = await importAs(staff, 'people', [HEADER, `${email},Giulia Ferri,student,2`], {
      isPreviewOnly: true,
    });

    expect(results).toMatchObject([{ status: 'new' }]);
    expect(await listImportedProfiles()).toEqual([]);
  });

  it.each([
    ['giulia,Giulia,student,2', 'email', 'Enter a valid email address.'],
    [`${email},,student,2`, 'name', 'A new person needs a name and a surname.'],
    [`${email},${'a'.repeat(201)},student,2`, 'name', 'Use at most 200 characters.'],
    [`${email},Giulia,rector,2`, 'role', 'Write “student”, “teacher” or “staff”.'],
    [`${email},Giulia,student,`, 'year', 'Choose the student’s year.'],
    [`${email},Giulia,student,6`, 'year', 'Enter 5 or less.'],
    [
      `${email},Giulia,student,2,,Scultura`,
      'programme',
      'No programme has this name. Add it in Modules first.',
    ],
  ])('are refused for row %#, in its column', async (row, field, detail) => {
    const results = await importAs(staff, 'people', [
      HEADER,
      row,
      'luca@x.example,Luca Neri,student,1',
    ]);

    expect(results).toMatchObject([
      { rowNumber: 2, status: 'refused', field, detail },
      { status: 'new' },
    ]);
  });

  it('cannot take the student number of another profile', async () => {
    await createProfile({ fullName: 'Marco Bellini', studentNumber: '024117' });

    const results = await importAs(staff, 'people', [
      HEADER,
      `${email},Giulia Ferri,student,2,024117`,
    ]);

    expect(results).toMatchObject([
      { field: 'studentNumber', detail: 'Marco Bellini already has this student number.' },
    ]);
  });
});

describe('an existing person', () => {
  it('is updated, and the result names the change', async () => {
    await createProfile({ email, year: 1, identitySubject: 'subject' });

    const results = await importAs(staff, 'people', ['email,anno', `${email},II`]);

    expect(results).toMatchObject([{ status: 'updated', detail: 'Year: 1 → 2' }]);
    expect(await listImportedProfiles()).toMatchObject([{ year: 2, identitySubject: 'subject' }]);
  });

  it.each([
    ['blank cells', [HEADER, `${email},,,,,`]],
    ['a blank surname', ['email,name,surname', `${email},Giulia,`, 'luca@x.example,Luca,Neri']],
    ['a student number that lost its zeros', ['email,matricola', `${email},24117`]],
  ])('is not changed by %s', async (_description, lines) => {
    const profile = await createProfile({
      email,
      studentNumber: '024117',
      programmeId: 'painting',
    });

    const [result] = await importAs(staff, 'people', lines, { defaults: { role: 'teacher' } });

    expect(result.status).toBe('unchanged');
    expect(await requireRecord('profiles', profile.id)).toEqual(profile);
  });

  it('keeps the role, and the result reports the difference', async () => {
    const profile = await createProfile({ email });

    const results = await importAs(staff, 'people', [HEADER, `${email},Giulia Ferri,staff`]);

    expect(results).toMatchObject([
      {
        status: 'refused',
        field: 'role',
        cellText: 'staff',
        detail: expect.stringContaining('role is Student'),
      },
    ]);
    expect(await listImportedProfiles()).toEqual([profile]);
  });

  it('stays deactivated', async () => {
    await createProfile({ email, isActive: false });

    await importAs(staff, 'people', ['email,year', `${email},3`]);

    expect(await listImportedProfiles()).toMatchObject([{ year: 3, isActive: false }]);
  });
});

describe('repeating', () => {
  it('changes nothing after a complete import', async () => {
    await importAs(staff, 'people', readFileSync('tests/data/people-clean.csv'));
    const profiles = await listImportedProfiles();

    const results = await importAs(staff, 'people', readFileSync('tests/data/people-office.csv'));

    expect(countBy(results, ({ status }) => status)).toEqual({ unchanged: 3 });
    expect(await listImportedProfiles()).toEqual(profiles);
  });

  it('completes an import that was interrupted after its first chunk', async () => {
    const lines = [HEADER, ...range(110).map((index) => `s${index}@x.example,Anna,student,1`)];
    const failLastCommit = (name, input) =>
      name === 'commitImportRows' && input.rows.length === 10
        ? Promise.reject(new Error('Network request failed'))
        : callAs(staff, name, input);
    await expect(runImport(failLastCommit, 'people', lines.join('\n'))).rejects.toThrow('Network');

    const results = await importAs(staff, 'people', lines);

    expect(countBy(results, ({ status }) => status)).toEqual({ unchanged: 100, new: 10 });
    expect(await listImportedProfiles()).toHaveLength(110);
  });

  it('creates one profile when a chunk is sent again', async () => {
    await commitRows([{ email, name: 'Giulia Ferri' }]);

    await commitRows([{ email, name: 'Giulia Ferri' }]);

    expect(await listImportedProfiles()).toHaveLength(1);
  });
});

describe('commitImportRows', () => {
  it('refuses the second of two rows with one email', async () => {
    const { results } = await commitRows([
      { email, name: 'Giulia' },
      { email, name: 'Anna' },
    ]);

    expect(results).toMatchObject([{ status: 'new' }, { status: 'refused' }]);
  });

  it('refuses more than 100 rows', async () => {
    const result = await commitRows(range(101).map(() => ({ email })));

    expect(result).toMatchObject({ ok: false, code: 'invalid_input', field: 'rows' });
  });
});
