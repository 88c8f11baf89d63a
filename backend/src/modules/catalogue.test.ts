import { beforeEach, describe, expect, it } from 'vitest';
import { writeRecords } from '../../../dev/demo/writeRecords';
import { buildTestModule, buildTestRoom } from '../../../tests/support/builders';
import { callAs } from '../../../tests/support/callAs';
import { createModule, createStaff, listRecords } from '../../../tests/support/fixtures';
import { buildTestProgramme } from '../../../tests/support/planBuilders';

let staff;

beforeEach(async () => {
  staff = await createStaff();
});

function saveRecord(callableName, record, expectedUpdatedAt = null) {
  return callAs(staff, callableName, { ...record, expectedUpdatedAt });
}

describe.each([
  ['saveRoom', 'rooms', buildTestRoom],
  ['saveProgramme', 'programmes', buildTestProgramme],
])('%s', (callableName, collection, buildRecord) => {
  async function createRecord(fields) {
    const record = buildRecord(fields);
    await writeRecords({ [collection]: [record] });
    return record;
  }

  it('creates one record for a request and its retry', async () => {
    const record = buildRecord({ name: ' Scultura ' });
    await saveRecord(callableName, record);

    expect(await saveRecord(callableName, record)).toMatchObject({ ok: true });
    expect(await listRecords(collection)).toMatchObject([{ name: 'Scultura', isArchived: false }]);
  });

  it('keeps an edited record archived', async () => {
    const record = await createRecord({ isArchived: true, updatedAt: 1000 });

    await saveRecord(callableName, { ...record, name: 'Scultura', isArchived: false }, 1000);

    expect(await listRecords(collection)).toMatchObject([{ name: 'Scultura', isArchived: true }]);
  });

  it('refuses a save over a newer edit', async () => {
    const record = await createRecord({ updatedAt: 2000 });

    const result = await saveRecord(callableName, { ...record, name: 'Scultura' }, 1000);

    expect(result).toMatchObject({ code: 'edit_conflict' });
  });

  it.each([
    [false, 'Pubblicità already exists.'],
    [true, 'Pubblicità is in the archive. Restore it instead.'],
  ])(
    'refuses a name that differs only in case and accents (isArchived: %s)',
    async (isArchived, message) => {
      await createRecord({ name: 'Pubblicità', isArchived });

      const result = await saveRecord(callableName, buildRecord({ name: 'PUBBLICITA' }));

      expect(result).toMatchObject({ code: 'duplicate_name', field: 'name', message });
    },
  );
});

describe('capacity of a room', () => {
  it.each([
    [0, 'Enter 1 or more.'],
    [1001, 'Enter 1,000 or less.'],
  ])('refuses %i', async (capacity, message) => {
    expect(await saveRecord('saveRoom', buildTestRoom({ capacity }))).toMatchObject({
      field: 'capacity',
      message,
    });
  });
});

describe('modules of a programme', () => {
  it('stores a repeated module once', async () => {
    const { id } = await createModule();

    await saveRecord('saveProgramme', buildTestProgramme({ moduleIds: [id, id] }));

    expect(await listRecords('programmes')).toMatchObject([{ moduleIds: [id] }]);
  });

  it('refuses a module that does not exist', async () => {
    const programme = buildTestProgramme({ moduleIds: ['missing'] });

    expect(await saveRecord('saveProgramme', programme)).toMatchObject({ code: 'not_found' });
  });
});

describe('setArchived', () => {
  it.each([
    ['modules', buildTestModule()],
    ['rooms', buildTestRoom()],
    ['programmes', buildTestProgramme()],
  ])('changes only isArchived in %s', async (collection, record) => {
    await writeRecords({ [collection]: [record] });

    await callAs(staff, 'setArchived', { collection, id: record.id, isArchived: true });

    expect(await listRecords(collection)).toEqual([{ ...record, isArchived: true }]);
  });

  it('restores an archived record', async () => {
    const { id } = await createModule({ isArchived: true });

    await callAs(staff, 'setArchived', { collection: 'modules', id, isArchived: false });

    expect(await listRecords('modules')).toMatchObject([{ isArchived: false }]);
  });

  it.each([
    ['rooms', 'not_found'],
    ['profiles', 'invalid_input'],
  ])('refuses the id of a profile in %s with %s', async (collection, code) => {
    const input = { collection, id: staff.id, isArchived: true };

    expect(await callAs(staff, 'setArchived', input)).toMatchObject({ ok: false, code });
  });
});
