import { matchesSearch } from '@cavalletto/domain/common/search';
import type { PublicProfile } from '@cavalletto/domain/people/types';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { NoSearchResults } from '../ui/NoSearchResults';
import { SearchBar } from '../ui/SearchBar';

const MIN_SEARCHABLE_STUDENT_COUNT = 30;

interface StudentSearch<Item> {
  matches: Item[];
  /** Absent for a class that is short enough to scroll. */
  searchBar: ReactNode;
  emptyState: ReactElement;
}

/** Filters a list of students by name or student number. */
export function useStudentSearch<Item extends { student: PublicProfile }>(
  items: Item[],
): StudentSearch<Item> {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = items.length >= MIN_SEARCHABLE_STUDENT_COUNT || query !== '';
  return {
    matches: items.filter(({ student }) =>
      matchesSearch(`${student.fullName} ${student.studentNumber ?? ''}`, query),
    ),
    searchBar: isSearchable && (
      <SearchBar label={t('attendance.searchStudents')} value={query} onChange={setQuery} />
    ),
    emptyState:
      items.length > 0 ? (
        <NoSearchResults onClear={() => setQuery('')} />
      ) : (
        <EmptyState
          illustration="people"
          title={t('attendance.noStudents.title')}
          message={t('attendance.noStudents.message')}
        />
      ),
  };
}
