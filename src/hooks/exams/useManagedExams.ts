import { MAX_QUERY_DISJUNCTION_COUNT } from '@cavalletto/domain/common/limits';
import type { ExamDetails } from '@cavalletto/domain/exams/examNotices';
import { hasExamStarted, type SessionOccupancy } from '@cavalletto/domain/exams/sessionPhase';
import type { ExamSession } from '@cavalletto/domain/exams/types';
import { chunk, sortBy, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import {
  queryAwaitingOutcomes,
  queryExamSessions,
  type SessionListOptions,
} from '../../services/exams/managementQueries';
import type { Persistence } from '../../services/firebase/liveQuery';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useLiveQueries, useLiveQuery } from '../common/useLiveQuery';
import { useNow } from '../common/useNow';
import { useRecordBatches } from '../common/useRecordBatches';

const PAGE_SIZE = 30;
const PERIODS = ['upcoming', 'past'] as const;

export interface ManagedExam extends ExamDetails, SessionOccupancy {}

export interface ManagedExams extends QueryState<ManagedExam[]> {
  /** Undefined while a page is loading, and after the last page. */
  loadNextPage: (() => void) | undefined;
}

interface Paging {
  sessionLimit: number;
  /** Returns `loadNextPage` when one of the query results in `lists` has reached the limit. */
  getPageLoader: (lists: unknown[][]) => ManagedExams['loadNextPage'];
}

function usePaging(): Paging {
  const [sessionLimit, setSessionLimit] = useState(PAGE_SIZE);
  return {
    sessionLimit,
    getPageLoader: (lists) =>
      lists.some(({ length }) => length === sessionLimit)
        ? () => setSessionLimit(sessionLimit + PAGE_SIZE)
        : undefined,
  };
}

/** Joins each of `sessions` with its module, room and seat availability. */
function useJoinedExams(
  sessions: QueryState<ExamSession[]>,
  persistence: Persistence = 'never',
): QueryState<ManagedExam[]> {
  const listIds = (field: 'id' | 'moduleId' | 'roomId'): string[] | undefined =>
    sessions.data?.map((session) => session[field]);
  const modules = useRecordBatches('modules', listIds('moduleId'), persistence);
  const rooms = useRecordBatches('rooms', listIds('roomId'), persistence);
  const availabilities = useRecordBatches('seatAvailability', listIds('id'), persistence);

  return mapQuery(combineQueries({ sessions, modules, rooms, availabilities }), (data) =>
    data.sessions.flatMap((session) => {
      const module = data.modules.get(session.moduleId);
      const room = data.rooms.get(session.roomId);
      const availability = data.availabilities.get(session.id);
      return module && room && availability ? { session, module, room, availability } : [];
    }),
  );
}

/** Returns the whole academy's exams of `period`, nearest to today first. */
export function useAcademyExams(period: SessionListOptions['period']): ManagedExams {
  const now = useNow();
  const { sessionLimit, getPageLoader } = usePaging();
  const sessions = useLiveQuery(
    queryExamSessions({ period, moduleIds: null, sessionLimit, now, persistence: 'never' }),
  );
  return { ...useJoinedExams(sessions), loadNextPage: getPageLoader([sessions.data ?? []]) };
}

/** Returns the exams that have started and have a booking without an outcome, oldest first. */
export function useExamsAwaitingOutcomes(): ManagedExams {
  const now = useNow();
  const { sessionLimit, getPageLoader } = usePaging();
  const availabilities = useLiveQuery(queryAwaitingOutcomes(now, sessionLimit));
  const sessionsById = useRecordBatches(
    'examSessions',
    availabilities.data?.map(({ id }) => id),
  );
  const sessions = mapQuery(combineQueries({ availabilities, sessionsById }), (data) =>
    sortBy([...data.sessionsById.values()], ['startsAt']).filter((session) =>
      hasExamStarted(session, now),
    ),
  );
  return { ...useJoinedExams(sessions), loadNextPage: getPageLoader([availabilities.data ?? []]) };
}

/** Returns the past and upcoming exams of `moduleIds`, earliest first. */
export function useModuleExams(
  moduleIds: QueryState<string[]>,
  persistence: Persistence,
): ManagedExams {
  const now = useNow();
  const { sessionLimit, getPageLoader } = usePaging();
  const lists = useLiveQueries(
    moduleIds.data &&
      chunk([...moduleIds.data].sort(), MAX_QUERY_DISJUNCTION_COUNT).flatMap((idChunk) =>
        PERIODS.map((period) =>
          queryExamSessions({ period, moduleIds: idChunk, sessionLimit, now, persistence }),
        ),
      ),
  );
  const sessions = mapQuery(combineQueries({ moduleIds, lists }), (data) =>
    // A stored upcoming list from an earlier day can overlap the current past list.
    sortBy(
      uniqBy(data.lists.flat(), ({ id }) => id),
      ['startsAt'],
    ),
  );
  return {
    ...useJoinedExams(sessions, persistence),
    loadNextPage: getPageLoader(lists.data ?? []),
  };
}
