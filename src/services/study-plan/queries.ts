import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { where } from 'firebase/firestore';
import { createListQuery, type LiveQuery, type Persistence } from '../firebase/liveQuery';

export function queryStudentEnrolments(studentId: string): LiveQuery<Enrolment[]> {
  return createListQuery('enrolments', {
    key: ['student', studentId],
    persistence: { ownerId: studentId },
    constraints: [where('studentId', '==', studentId)],
  });
}

export function queryModuleEnrolments(
  moduleId: string,
  state: Enrolment['state'],
  persistence: Persistence,
): LiveQuery<Enrolment[]> {
  return createListQuery('enrolments', {
    key: ['module', moduleId, state],
    persistence,
    constraints: [where('moduleId', '==', moduleId), where('state', '==', state)],
  });
}
