import { randomUUID } from 'node:crypto';
import type { LessonChange } from '@cavalletto/domain/calendar/lessonChanges';
import {
  describeLessonChange,
  describeStatusChange,
} from '@cavalletto/domain/calendar/lessonNotices';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { buildDeepLink } from '@cavalletto/domain/common/deepLinks';
import { type Localized, mapLocales } from '@cavalletto/domain/common/locale';
import { buildSystemNotice } from '@cavalletto/domain/notices/systemNotice';
import type { NoticeAudience, NoticeText } from '@cavalletto/domain/notices/types';
import type { Transaction } from 'firebase-admin/firestore';
import { requireRecord } from '../common/records';
import { writeNotice } from '../notices/writeNotice';
import { readLessonReferences } from './lessonRecords';
import { readChangeAudiences } from './readChangeAudiences';
import type { SubstitutionChanges } from './substitutions';

interface TimetableNotice {
  lessonId: string;
  audiences: NoticeAudience[];
  texts: Localized<NoticeText>;
}

function writeTimetableNotice(
  transaction: Transaction,
  { lessonId, audiences, texts }: TimetableNotice,
  now: number,
): void {
  const deepLink = buildDeepLink('LessonDetail', lessonId);
  for (const audience of audiences) {
    const notice = buildSystemNotice(
      { ...audience, id: randomUUID(), category: 'timetable', deepLink, createdAt: now },
      (locale) => texts[locale],
    );
    writeNotice(transaction, notice);
  }
}

/** Reports all of `changes` in one notice, which opens the first lesson. */
export async function writeChangeNotice(
  transaction: Transaction,
  changes: LessonChange[],
  substitutions: SubstitutionChanges,
  now: number,
): Promise<void> {
  const [firstChange] = changes;
  if (!firstChange) return;
  const { stored, updated } = firstChange;
  const [references, audiences] = await Promise.all([
    readLessonReferences([stored, updated]),
    readChangeAudiences(
      updated.moduleId,
      changes.map((change) => change.stored),
      substitutions,
    ),
  ]);
  const texts = mapLocales((locale) =>
    describeLessonChange(firstChange, changes.length, references, locale),
  );
  writeTimetableNotice(transaction, { lessonId: updated.id, audiences, texts }, now);
}

/** Reports the cancelled or restored `lessons` in one notice, which opens the first of them. */
export async function writeStatusNotice(
  transaction: Transaction,
  lessons: Lesson[],
  now: number,
): Promise<void> {
  const [firstLesson] = lessons;
  if (!firstLesson) return;
  const [module, audiences] = await Promise.all([
    requireRecord('modules', firstLesson.moduleId),
    readChangeAudiences(firstLesson.moduleId, lessons),
  ]);
  const texts = mapLocales((locale) =>
    describeStatusChange(firstLesson, lessons.length, module.title, locale),
  );
  writeTimetableNotice(transaction, { lessonId: firstLesson.id, audiences, texts }, now);
}
