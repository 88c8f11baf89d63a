import type { ExamDetails } from '@cavalletto/domain/exams/examNotices';
import type { ExamSession } from '@cavalletto/domain/exams/types';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useRecords } from '../common/useRecords';

export interface Exam extends ExamDetails {
  /** Empty while the name is loading. */
  teacherName: string;
}

/** Joins each of `sessions` with its module, room and teacher. */
export function useExamDetails(sessions: ExamSession[] | undefined): QueryState<Exam[]> {
  const modules = useRecords(
    'modules',
    sessions?.map(({ moduleId }) => moduleId),
  );
  const rooms = useRecords(
    'rooms',
    sessions?.map(({ roomId }) => roomId),
  );
  const teachers = useRecords(
    'publicProfiles',
    modules.data && [...modules.data.values()].map(({ teacherId }) => teacherId),
  );

  return mapQuery(combineQueries({ modules, rooms }), (data) =>
    sessions?.flatMap((session) => {
      const module = data.modules.get(session.moduleId);
      const room = data.rooms.get(session.roomId);
      if (!module || !room) return [];
      return {
        session,
        module,
        room,
        teacherName: teachers.data?.get(module.teacherId)?.fullName ?? '',
      };
    }),
  );
}
