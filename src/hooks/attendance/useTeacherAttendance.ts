import {
  isAttendancePending,
  isLessonTeacher,
  isLessonToday,
} from '@cavalletto/domain/attendance/access';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { compareText } from '@cavalletto/domain/common/search';
import { getAcademicYear, getAcademicYearRange } from '@cavalletto/domain/common/time';
import type { Module } from '@cavalletto/domain/modules/types';
import { partition, sortBy } from 'es-toolkit';
import { useProfile } from '../../contexts/ProfileContext';
import { queryModuleLessons } from '../../services/attendance/historyQueries';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useLiveQueries } from '../common/useLiveQuery';
import { useNow } from '../common/useNow';
import { useRecords } from '../common/useRecords';

export interface ModuleLesson {
  module: Module;
  lesson: Lesson;
}

export interface TaughtModule {
  module: Module;
  heldCount: number;
  lessonCount: number;
}

export interface TeacherAttendance {
  todayLessons: ModuleLesson[];
  /** Of earlier days, latest first. */
  pendingLessons: ModuleLesson[];
  modules: TaughtModule[];
}

/** Reads the signed-in teacher's lessons of this academic year, and no attendance record. */
export function useTeacherAttendance(): QueryState<TeacherAttendance> {
  const profile = useProfile();
  const now = useNow();
  const yearRange = getAcademicYearRange(getAcademicYear(now));
  const state = combineQueries({
    modulesById: useRecords('modules', profile.moduleIds),
    lessonLists: useLiveQueries(
      profile.moduleIds.map((moduleId) => queryModuleLessons(moduleId, yearRange, 'always')),
    ),
  });

  return mapQuery(state, ({ modulesById, lessonLists }) => {
    const lessons = sortBy(lessonLists.flat(), ['startsAt']).filter(
      ({ status }) => status !== 'cancelled',
    );
    // A substitute reads the whole module, but manages only their own lessons.
    const ownLessons = lessons.flatMap((lesson) => {
      const module = modulesById.get(lesson.moduleId);
      return module && isLessonTeacher(profile.id, lesson, module) ? { module, lesson } : [];
    });
    const [todayLessons, otherLessons] = partition(ownLessons, ({ lesson }) =>
      isLessonToday(lesson, now),
    );
    const modules = [...modulesById.values()].map((module) => {
      const moduleLessons = lessons.filter(({ moduleId }) => moduleId === module.id);
      const heldCount = moduleLessons.filter(({ endsAt }) => endsAt <= now).length;
      return { module, heldCount, lessonCount: moduleLessons.length };
    });

    return {
      todayLessons,
      pendingLessons: otherLessons
        .filter(({ lesson }) => isAttendancePending(lesson, now))
        .reverse(),
      modules: modules
        .filter(({ module, lessonCount }) => !module.isArchived || lessonCount > 0)
        .sort((first, second) => compareText(first.module.title, second.module.title)),
    };
  });
}
