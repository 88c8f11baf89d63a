import { matchesProfileSearch } from './search';
import type { Profile, Role } from './types';

const FILTER_FIELDS = ['role', 'year', 'programmeId', 'isActive'] as const;

/** A null field matches every profile. */
export interface PeopleFilter {
  role: Role | null;
  year: number | null;
  programmeId: string | null;
  isActive: boolean | null;
  searchText: string;
}

export const DEFAULT_PEOPLE_FILTER: PeopleFilter = {
  role: null,
  year: null,
  programmeId: null,
  isActive: true,
  searchText: '',
};

export function matchesPeopleFilter(profile: Profile, filter: PeopleFilter): boolean {
  return (
    FILTER_FIELDS.every((field) => filter[field] === null || filter[field] === profile[field]) &&
    matchesProfileSearch(profile, filter.searchText)
  );
}
