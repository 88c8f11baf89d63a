import { deleteDoc, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { beforeAll, describe, expect, it } from 'vitest';
import { DOCUMENTS, listAllowedClients, startRulesEnvironment } from './rulesEnvironment';

beforeAll(startRulesEnvironment);

describe.each(Object.entries(DOCUMENTS))('%s', (path, fields) => {
  it('cannot be copied to a new id by any client', async () => {
    expect(
      await listAllowedClients((firestore) => setDoc(doc(firestore, `${path}Copy`), fields)),
    ).toEqual([]);
  });

  it('cannot get a new field from any client', async () => {
    expect(
      await listAllowedClients((firestore) => updateDoc(doc(firestore, path), { grade: 30 })),
    ).toEqual([]);
  });

  it('cannot be deleted by any client', async () => {
    expect(await listAllowedClients((firestore) => deleteDoc(doc(firestore, path)))).toEqual([]);
  });
});

it.each([
  ['owner', { locale: 'en' }, ['owner']],
  ['owner', { mutedCategories: ['event'] }, ['owner']],
  ['owner', { locale: 'fr' }, []],
  ['owner', { mutedCategories: ['booking'] }, []],
  ['owner', { role: 'staff' }, []],
  ['owner', { locale: 'it', role: 'teacher' }, []],
  ['owner', { moduleIds: ['sculpture'] }, []],
  ['owner', { pushToken: 'token' }, []],
  ['deactivatedStudent', { isActive: true }, []],
  ['deactivatedStudent', { locale: 'en' }, []],
])('profiles/%s accepts the update %j only from %j', async (id, fields, expected) => {
  expect(
    await listAllowedClients((firestore) => updateDoc(doc(firestore, 'profiles', id), fields)),
  ).toEqual(expected);
});

it('lets no account create its own profile', async () => {
  const fields = { role: 'staff', isActive: true };

  expect(
    await listAllowedClients((firestore) =>
      setDoc(doc(firestore, 'profiles/withoutProfile'), fields),
    ),
  ).toEqual([]);
});

it.each([
  ['owner_year', {}, ['owner']],
  ['owner_year', { note: 'extra field' }, []],
  ['owner_year', { readAt: 'today' }, []],
  ['classmate_year', {}, []],
  ['deactivatedStudent_year', { profileId: 'deactivatedStudent' }, []],
])(
  'noticeReads/%s with the overrides %j is writable only by %j',
  async (id, overrides, expected) => {
    const fields = {
      profileId: 'owner',
      noticeId: 'year',
      readAt: serverTimestamp(),
      ...overrides,
    };

    expect(
      await listAllowedClients((firestore) => setDoc(doc(firestore, 'noticeReads', id), fields)),
    ).toEqual(expected);
  },
);
