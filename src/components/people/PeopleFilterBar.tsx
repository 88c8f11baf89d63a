import type { PeopleFilter } from '@cavalletto/domain/people/filter';
import { type Role, ROLES } from '@cavalletto/domain/people/types';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProgrammeOptions } from '../../hooks/people/useProgrammeOptions';
import { useYearOptions } from '../../hooks/people/useYearOptions';
import { Chip, ChipBar } from '../ui/ChipBar';
import { FilterChip } from './FilterChip';

export interface FilterProps {
  filter: PeopleFilter;
  onChange: (filter: PeopleFilter) => void;
}

export function CohortChips({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const yearOptions = useYearOptions();
  const programmeOptions = useProgrammeOptions(filter.programmeId).data ?? [];
  return (
    <>
      <FilterChip
        label={t('people.fields.year')}
        clearLabel={t('people.filters.allYears')}
        options={yearOptions}
        value={filter.year}
        onChange={(year) => onChange({ ...filter, year })}
      />
      {programmeOptions.length > 0 && (
        <FilterChip
          label={t('people.fields.programme')}
          clearLabel={t('people.filters.allProgrammes')}
          options={programmeOptions}
          value={filter.programmeId}
          onChange={(programmeId) => onChange({ ...filter, programmeId })}
        />
      )}
    </>
  );
}

/** Year and programme appear beside Students once it is selected. */
export function PeopleFilterBar({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();

  function selectRole(role: Role | null): void {
    onChange({ ...filter, role, year: null, programmeId: null });
  }

  return (
    <ChipBar>
      {[null, ...ROLES].map((role) => (
        <Fragment key={role}>
          <Chip
            label={t(`people.filters.${role ?? 'all'}`)}
            isSelected={filter.role === role}
            onPress={() => selectRole(role)}
          />
          {role === 'student' && filter.role === role && (
            <CohortChips filter={filter} onChange={onChange} />
          )}
        </Fragment>
      ))}
      <Chip
        label={t('people.filters.deactivated')}
        isSelected={!filter.isActive}
        onPress={() => onChange({ ...filter, isActive: !filter.isActive })}
      />
    </ChipBar>
  );
}
