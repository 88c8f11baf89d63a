import { buildExamEntry } from '@cavalletto/domain/calendar/agenda';
import {
  getAcademicYear,
  getAcademicYearRange,
  type TimeRange,
} from '@cavalletto/domain/common/time';
import { uniq } from 'es-toolkit';
import { useProfile } from '../../contexts/ProfileContext';
import {
  queryExamSessionsInRange,
  queryFilteredLessons,
} from '../../services/calendar/lessonQueries';
import { mapQuery } from '../common/queryState';
import { useLiveQueries } from '../common/useLiveQuery';
import { useRecords } from '../common/useRecords';
import type { CalendarData } from './calendarData';
import { type CalendarSelection, getOfflineRange } from './useCalendarSelection';
import { usePersonalCalendar } from './usePersonalCalendar';

/** Returns the academic years that `ranges` touch. A week can span 31 August. */
function listAcademicYears(ranges: TimeRange[]): TimeRange[] {
  const times = ranges.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt - 1]);
  return uniq(times.map(getAcademicYear)).map(getAcademicYearRange);
}

/** The lessons that the signed-in teacher gives, and the exam sessions of the modules they lead. */
export function useTeacherCalendar(selection: CalendarSelection): CalendarData {
  const { id, moduleIds } = useProfile();
  const years = listAcademicYears([getOfflineRange(selection.now), selection.week]);

  const lessonLists = useLiveQueries(
    years.map((year) => queryFilteredLessons({ field: 'teacherId', id }, year, { ownerId: id })),
  );

  const modules = useRecords('modules', moduleIds).data;
  const sessionLists = useLiveQueries(
    moduleIds
      .filter((moduleId) => modules?.get(moduleId)?.teacherId === id)
      .flatMap((moduleId) => years.map((year) => queryExamSessionsInRange(moduleId, year))),
  );

  return usePersonalCalendar(
    selection,
    mapQuery(lessonLists, (lists) => lists.flat()),
    (sessionLists.data ?? []).flat().map((session) => buildExamEntry(session, null)),
  );
}
