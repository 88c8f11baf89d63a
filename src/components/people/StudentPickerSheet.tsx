import { DEFAULT_PEOPLE_FILTER, type PeopleFilter } from '@cavalletto/domain/people/filter';
import type { Profile } from '@cavalletto/domain/people/types';
import { isSubset, union, xor } from 'es-toolkit';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { usePeople } from '../../hooks/people/usePeople';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { QueryFallback } from '../ui/QueryFallback';
import { SearchBar } from '../ui/SearchBar';
import { Sheet } from '../ui/Sheet';
import { PeopleEmptyState } from './PeopleEmptyState';
import { PersonRow, SelectablePersonRow } from './PersonRow';
import { SelectionHeader } from './SelectionHeader';

interface StudentPickerSheetProps {
  selectedIds: string[];
  /** A student who has all of these in progress is marked as enrolled. */
  moduleIds: string[];
  onChange: (selectedIds: string[]) => void;
  onClose: () => void;
}

export function StudentPickerSheet({
  selectedIds,
  moduleIds,
  onChange,
  onClose,
}: StudentPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<PeopleFilter>({ ...DEFAULT_PEOPLE_FILTER, role: 'student' });
  const people = usePeople(filter);

  function renderStudent(student: Profile): ReactElement {
    const isSelected = selectedIds.includes(student.id);
    const isEnrolled = moduleIds.length > 0 && isSubset(student.moduleIds, moduleIds);
    return isEnrolled && !isSelected ? (
      <PersonRow
        profile={student}
        trailing={<Badge tone="success" label={t('people.enrol.enrolled')} />}
      />
    ) : (
      <SelectablePersonRow
        profile={student}
        isSelected={isSelected}
        onToggle={() => onChange(xor(selectedIds, [student.id]))}
      />
    );
  }

  function addStudents(students: Profile[]): void {
    const addedIds = students.map(({ id }) => id);
    onChange(union(selectedIds, addedIds));
  }

  return (
    <Sheet
      isFullHeight
      title={t('people.enrol.chooseStudents')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <SearchBar
        label={t('people.search')}
        value={filter.searchText}
        onChange={(searchText) => setFilter({ ...filter, searchText })}
      />
      {/* During a search the keyboard leaves a small phone no height for both this and the results. */}
      {filter.searchText === '' && (
        <SelectionHeader
          filter={filter}
          onChange={setFilter}
          selectedCount={selectedIds.length}
          onSelectAll={addStudents}
          onClear={() => onChange([])}
        />
      )}
      <FlatList
        data={people.data ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderStudent(item)}
        ListEmptyComponent={
          <PeopleEmptyState
            people={people}
            filter={filter}
            onChange={setFilter}
            onNavigate={onClose}
          />
        }
        ListFooterComponent={
          people.isPartial ? <QueryFallback error={people.error} skeleton="rows" /> : null
        }
        onEndReached={people.loadMore}
        onEndReachedThreshold={0.5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Sheet>
  );
}
