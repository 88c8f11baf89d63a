import type { Profile } from '@cavalletto/domain/people/types';
import { unionBy, xorBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { FilterProps } from './PeopleFilterBar';
import { PeopleList } from './PeopleList';
import { SelectablePersonRow } from './PersonRow';
import { SelectionHeader } from './SelectionHeader';

interface SelectionListProps extends FilterProps {
  selection: Profile[];
  onSelectionChange: (selection: Profile[]) => void;
}

export function SelectionList({
  filter,
  onChange,
  selection,
  onSelectionChange,
}: SelectionListProps): ReactNode {
  return (
    <PeopleList
      filter={filter}
      onChange={onChange}
      header={
        <SelectionHeader
          filter={filter}
          onChange={onChange}
          selectedCount={selection.length}
          onSelectAll={(students) =>
            onSelectionChange(unionBy(selection, students, ({ id }) => id))
          }
          onClear={() => onSelectionChange([])}
        />
      }
      renderProfile={(student) => (
        <SelectablePersonRow
          profile={student}
          isSelected={selection.some(({ id }) => id === student.id)}
          onToggle={() => onSelectionChange(xorBy(selection, [student], ({ id }) => id))}
        />
      )}
    />
  );
}
