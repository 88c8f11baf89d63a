import type { AgendaEntry, DayMarker } from '@cavalletto/domain/calendar/agenda';
import type { LessonReferences } from '@cavalletto/domain/calendar/describeLesson';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import type { QueryState } from '../common/queryState';

/** The content of the selected day or week. */
export interface Agenda {
  /** Earliest first. */
  entries: AgendaEntry[];
  /** The lesson that an empty day or week points to. */
  nextLesson: Lesson | null;
  references: LessonReferences;
  /** The reason why `references` is incomplete. */
  referencesError?: Error | null;
  /** Set while `entries` is only the first part of the day or week. */
  loadMore?: () => void;
}

export interface CalendarData {
  agenda: QueryState<Agenda>;
  /** By date key. */
  markers: Record<string, DayMarker>;
}
