import type { Role } from '@cavalletto/domain/people/types';
import type { AreaRoutes } from '../types';

export type PeopleParams = {
  Person: { profileId: string };
  PersonForm: { profileId?: string; role?: Role } | undefined;
  EnrolStudents: { studentIds?: string[]; moduleIds?: string[] } | undefined;
};

export const peopleRoutes: AreaRoutes = { tabs: [], stack: [] };
