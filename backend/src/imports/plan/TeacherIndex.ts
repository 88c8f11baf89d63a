import { normalizeText } from '@cavalletto/domain/common/search';
import { moduleMessages } from '@cavalletto/domain/modules/messages';
import type { Profile } from '@cavalletto/domain/people/types';
import { createRowRefusal } from './rowChecks';

/** Returns the same key for "Elena Conti" and "Prof.ssa CONTI Elena". */
function getNameKey(fullName: string): string {
  return normalizeText(fullName)
    .replace(/^prof(\.ssa|\.)? /, '')
    .split(' ')
    .sort()
    .join(' ');
}

export class TeacherIndex {
  private readonly teachers: (Profile & { nameKey: string })[];

  constructor(teachers: Profile[]) {
    this.teachers = teachers.map((teacher) => ({
      ...teacher,
      nameKey: getNameKey(teacher.fullName),
    }));
  }

  /** Refuses the row unless `cellText` is the email or the name of exactly one teacher. */
  requireId(cellText: string): string {
    const key = getNameKey(cellText);
    const [match, otherMatch] = this.teachers.filter(
      ({ email, nameKey }) => email === key || nameKey === key,
    );
    if (!match) throw createRowRefusal('teacher', (messages) => messages.unknownTeacher);
    if (otherMatch) throw createRowRefusal('teacher', (messages) => messages.ambiguousTeacher);
    return match.id;
  }

  assertActive(teacherId: string): void {
    if (this.teachers.some(({ id, isActive }) => id === teacherId && isActive)) return;
    throw createRowRefusal(
      'teacher',
      (_messages, locale) => moduleMessages[locale].inactiveTeacher,
    );
  }

  findName(teacherId: string): string | undefined {
    return this.teachers.find(({ id }) => id === teacherId)?.fullName;
  }
}
