import { readFileSync } from 'node:fs';
import { countBy, keyBy, range, sumBy } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createLesson,
  createModule,
  createStaff,
  createTeacher,
  listRecords,
} from '../../../../tests/support/fixtures';
import { importAs } from '../../../../tests/support/importAs';
import { requireRecord } from '../../common/records';

const HEADER = 'code;title;year;hours;credits;prerequisites;teacher';
const studyPlan = readFileSync('dev/demo/painting-study-plan.csv');
let staff;
let teacher;

beforeEach(async () => {
  staff = await createStaff();
  teacher = await createTeacher();
});

function importModules(content) {
  return importAs(staff, 'modules', content, { defaults: { teacherId: teacher.id } });
}

async function readModulesByCode() {
  return keyBy(await listRecords('modules'), ({ code }) => code);
}

describe('the painting study plan', () => {
  it('gives 25 modules of 180 credits', async () => {
    await importModules(studyPlan);

    const modules = await listRecords('modules');
    expect(modules).toHaveLength(25);
    expect(sumBy(modules, ({ credits }) => credits)).toBe(180);
  });

  it('keeps its prerequisites and pass/fail modules', async () => {
    await importModules(studyPlan);

    const { PIT2, TEC2, PIT3, FIN } = await readModulesByCode();
    expect(PIT3).toMatchObject({ prerequisiteIds: [PIT2.id, TEC2.id], isGraded: true });
    expect(FIN).toMatchObject({ prerequisiteIds: [PIT3.id], isGraded: false, hours: 0 });
  });

  it('goes to the chosen teacher', async () => {
    await importModules(studyPlan);

    expect((await requireRecord('profiles', teacher.id)).moduleIds).toHaveLength(25);
  });

  it('changes nothing the second time', async () => {
    await importModules(studyPlan);

    expect(countBy(await importModules(studyPlan), ({ status }) => status)).toEqual({
      unchanged: 25,
    });
  });
});

describe('prerequisites', () => {
  it('can come later in the file, in another chunk', async () => {
    const chain = range(260).map((index) => `M${index};Corso;1;10;1;M${index + 1}`);

    const results = await importModules([HEADER, ...chain, 'M260;Corso;1;10;1']);

    expect(countBy(results, ({ status }) => status)).toEqual({ new: 261 });
  });

  it('refuse a row that requires a refused row', async () => {
    const results = await importModules([HEADER, 'A;Corso;1;10;999', 'B;Corso;1;10;1;A']);

    expect(results).toMatchObject([
      { field: 'credits', detail: 'Enter 60 or less.' },
      {
        field: 'prerequisites',
        detail: 'A is not the code of an existing module or of an accepted row.',
      },
    ]);
  });

  it('refuse a cycle within the file, and the rows that depend on it', async () => {
    const results = await importModules([
      HEADER,
      'C;Corso;1;10;1;A',
      'A;Corso;1;10;1;B',
      'B;Corso;1;10;1;A',
    ]);

    expect(results.map(({ detail }) => detail)).toEqual([
      'A is not the code of an existing module or of an accepted row.',
      'These modules would require each other: A → B → A.',
      'These modules would require each other: A → B → A.',
    ]);
  });

  it('refuse a cycle through stored modules', async () => {
    const first = await createModule({ code: 'A' });
    const second = await createModule({ code: 'B', prerequisiteIds: [first.id] });
    await createModule({ code: 'C', prerequisiteIds: [second.id] });

    const results = await importModules(['code;prerequisites', 'A;C']);

    expect(results).toMatchObject([
      { detail: 'These modules would require each other: A → C → B → A.' },
    ]);
  });
});

describe('the teacher', () => {
  it.each(['Marino@accademia.example', 'Davide Marino', 'Prof. MARINO Davide'])(
    'is found as %s',
    async (cellText) => {
      await createTeacher({
        id: 'marino',
        fullName: 'Davide Marino',
        email: 'marino@accademia.example',
      });

      await importModules([HEADER, `A;Corso;1;10;1;;${cellText}`]);

      expect(await listRecords('modules')).toMatchObject([{ teacherId: 'marino' }]);
    },
  );

  it.each([
    ['Anna Riva', 'No teacher has this email or name. Import people first.'],
    ['Elena Conti', 'Several teachers have this name. Write the email instead.'],
    ['former@accademia.example', 'Choose a teacher whose account is active.'],
  ])('%s is refused', async (cellText, detail) => {
    await createTeacher({
      fullName: 'Elena Conti',
      email: 'former@accademia.example',
      isActive: false,
    });

    const results = await importModules([HEADER, `A;Corso;1;10;1;;${cellText}`]);

    expect(results).toMatchObject([{ status: 'refused', field: 'teacher', detail }]);
  });

  it('becomes a substitute when replaced while having lessons', async () => {
    const module = await createModule({ code: 'A' });
    await createLesson(module);

    await importModules(['code;teacher', `A;${teacher.email}`]);

    expect(await listRecords('modules')).toMatchObject([
      { teacherId: teacher.id, substituteTeacherIds: [module.teacherId] },
    ]);
  });
});

it('keeps the stored values of blank cells', async () => {
  const prerequisite = await createModule({ code: 'A' });
  const module = await createModule({
    code: 'B',
    prerequisiteIds: [prerequisite.id],
    isGraded: false,
  });

  await importModules([HEADER, 'b;;;75;;;']);

  expect(await requireRecord('modules', module.id)).toEqual({
    ...module,
    hours: 75,
    updatedAt: expect.any(Number),
  });
});
