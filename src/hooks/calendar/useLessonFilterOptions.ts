import { compareText } from '@cavalletto/domain/common/search';
import { useMemo } from 'react';
import type { Option } from '../../components/ui/option';
import type { LessonFilter } from '../../services/calendar/lessonQueries';
import { useAllReferences } from './useAcademyReferences';

function sortOptions(options: Option<string>[] = []): Option<string>[] {
  return options.sort((first, second) => compareText(first.label, second.label));
}

/** Unlike a form's options, these work offline and include archived records, which have lessons. */
export function useLessonFilterOptions(
  activeField: LessonFilter['field'] | null,
): Record<LessonFilter['field'], Option<string>[]> {
  const rooms = useAllReferences('rooms', activeField === 'roomId');
  const people = useAllReferences('publicProfiles', activeField === 'teacherId');
  const modules = useAllReferences('modules', activeField === 'moduleId');
  return useMemo(
    () => ({
      roomId: sortOptions(rooms?.map(({ id, name }) => ({ value: id, label: name }))),
      teacherId: sortOptions(
        people
          ?.filter(({ role }) => role === 'teacher')
          .map(({ id, fullName }) => ({ value: id, label: fullName })),
      ),
      moduleId: sortOptions(
        modules?.map(({ id, title, code }) => ({ value: id, label: title, description: code })),
      ),
    }),
    [rooms, people, modules],
  );
}
