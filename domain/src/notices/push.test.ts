import { expect, it } from 'vitest';
import { buildTestNotice, buildTestProfile } from '../../../tests/support/builders';
import { buildTestExamEvent } from '../../../tests/support/deliveryBuilders';
import { buildPushMessages } from './push';
import { NOTICE_CATEGORIES } from './types';

it('links a notice without a deepLink to its detail screen', () => {
  expect(buildPushMessages(buildTestNotice({ id: 'hours' }), buildTestProfile())).toMatchObject([
    { data: { deepLink: 'notices/hours' } },
  ]);
});

it("uses the recipient's language", () => {
  const translations = {
    it: { title: 'Orario', body: 'Nuova aula' },
    en: { title: 'Timetable', body: 'New room' },
  };

  expect(
    buildPushMessages(buildTestNotice({ translations }), buildTestProfile({ locale: 'it' })),
  ).toMatchObject([{ title: 'Orario', body: 'Nuova aula' }]);
});

it('builds nothing for the author', () => {
  const author = buildTestProfile({ role: 'staff' });

  expect(buildPushMessages(buildTestNotice({ authorId: author.id }), author)).toEqual([]);
});

it('builds a booking push for a student who muted every category', () => {
  const student = buildTestProfile({ mutedCategories: [...NOTICE_CATEGORIES] });

  expect(buildPushMessages(buildTestNotice({ pushCategory: 'booking' }), student)).toHaveLength(1);
});

it('adds a data-only push with the exam for a student', () => {
  const examEvent = buildTestExamEvent();

  expect(buildPushMessages(buildTestNotice({ examEvent }), buildTestProfile())).toMatchObject([
    { title: 'Office hours' },
    { title: null, body: null, data: { examEvent } },
  ]);
});

it('adds no data-only push for a teacher', () => {
  const notice = buildTestNotice({ examEvent: buildTestExamEvent() });

  expect(buildPushMessages(notice, buildTestProfile({ role: 'teacher' }))).toHaveLength(1);
});

it.each(['a', '🎨', '\u0001'])('keeps the longest notice of %j below 4,096 bytes', (character) => {
  const notice = buildTestNotice({ title: character.repeat(200), body: character.repeat(5000) });

  const [message] = buildPushMessages(notice, buildTestProfile());

  expect(Buffer.byteLength(JSON.stringify(message))).toBeLessThan(4096);
});
