import type { Role } from '@cavalletto/domain/people/types';
import { EnrolCohortScreen } from '../../screens/people/EnrolCohortScreen';
import { EnrolmentScreen } from '../../screens/people/EnrolmentScreen';
import { EnrolStudentsScreen } from '../../screens/people/EnrolStudentsScreen';
import { PeopleScreen } from '../../screens/people/PeopleScreen';
import { PersonFormScreen } from '../../screens/people/PersonFormScreen';
import { PersonScreen } from '../../screens/people/PersonScreen';
import type { AreaRoutes } from '../types';

export type PeopleParams = {
  Person: { profileId: string };
  PersonForm: { profileId?: string; role?: Role } | undefined;
  Enrolment: { studentId: string; moduleId: string };
  EnrolStudents: { studentIds?: string[]; moduleIds?: string[] } | undefined;
  EnrolCohort: undefined;
};

export const peopleRoutes: AreaRoutes = {
  tabs: [{ name: 'People', roles: ['staff'], component: PeopleScreen }],
  stack: [
    { name: 'Person', roles: ['staff'], component: PersonScreen },
    { name: 'PersonForm', roles: ['staff'], component: PersonFormScreen },
    { name: 'Enrolment', roles: ['staff'], component: EnrolmentScreen },
    { name: 'EnrolStudents', roles: ['staff'], component: EnrolStudentsScreen },
    { name: 'EnrolCohort', roles: ['staff'], component: EnrolCohortScreen },
  ],
};
