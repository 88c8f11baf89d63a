import { compact, upperFirst } from 'es-toolkit';
import { formatDate } from '../common/formatDate';
import type { Locale } from '../common/locale';
import type { NoticeText } from '../notices/types';
import { describeLesson, type LessonFactName, type LessonReferences } from './describeLesson';
import type { LessonChange } from './lessonChanges';
import type { Lesson } from './types';

const en = {
  changedTitle: (count: number): string => (count === 1 ? 'Lesson changed' : 'Lessons changed'),
  cancelledTitle: (count: number): string =>
    count === 1 ? 'Lesson cancelled' : 'Lessons cancelled',
  restoredTitle: (count: number): string => (count === 1 ? 'Lesson back on' : 'Lessons back on'),
  series: (count: number, start: string) => `${count} lessons from ${start}`,
  facts: {
    module: 'Module',
    date: 'Date',
    start: 'Start',
    end: 'End',
    room: 'Room',
    teacher: 'Teacher',
    type: 'Type',
  },
};

const it: typeof en = {
  changedTitle: (count) => (count === 1 ? 'Lezione modificata' : 'Lezioni modificate'),
  cancelledTitle: (count) => (count === 1 ? 'Lezione annullata' : 'Lezioni annullate'),
  restoredTitle: (count) => (count === 1 ? 'Lezione ripristinata' : 'Lezioni ripristinate'),
  series: (count, start) => `${count} lezioni da ${start}`,
  facts: {
    module: 'Corso',
    date: 'Data',
    start: 'Inizio',
    end: 'Fine',
    room: 'Aula',
    teacher: 'Docente',
    type: 'Tipo',
  },
};

const messages = { en, it };

const FACT_NAMES = Object.keys(en.facts) as LessonFactName[];

/** Returns "Tue 12 Jan, 14:00." or, for several lessons, "5 lessons from Tue 12 Jan, 14:00." */
function describeSchedule({ startsAt }: Lesson, lessonCount: number, locale: Locale): string {
  const start = formatDate(startsAt, 'shortDateTime', locale);
  return `${lessonCount === 1 ? upperFirst(start) : messages[locale].series(lessonCount, start)}.`;
}

/** Words the first of `lessonCount` changes. The lesson is named by the time it had before. */
export function describeLessonChange(
  { stored, updated }: LessonChange,
  lessonCount: number,
  references: LessonReferences,
  locale: Locale,
): NoticeText {
  const facts = describeLesson(updated, stored, references, locale);
  const differences = FACT_NAMES.filter((name) => facts[name].previousText !== null).map(
    (name) => `${messages[locale].facts[name]}: ${facts[name].previousText} → ${facts[name].text}.`,
  );
  const schedule = describeSchedule(stored, lessonCount, locale);
  return {
    title: `${messages[locale].changedTitle(lessonCount)}: ${facts.module.text}`,
    body: compact([schedule, ...differences, updated.changeNote]).join(' '),
  };
}

/** Words the cancellation or restoration of `lessonCount` lessons, of which `lesson` is the first. */
export function describeStatusChange(
  lesson: Lesson,
  lessonCount: number,
  moduleTitle: string,
  locale: Locale,
): NoticeText {
  const { cancelledTitle, restoredTitle } = messages[locale];
  const formatTitle = lesson.status === 'cancelled' ? cancelledTitle : restoredTitle;
  return {
    title: `${formatTitle(lessonCount)}: ${moduleTitle}`,
    body: compact([describeSchedule(lesson, lessonCount, locale), lesson.changeNote]).join(' '),
  };
}
