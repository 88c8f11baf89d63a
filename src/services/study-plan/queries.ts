import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { where } from 'firebase/firestore';
import { createListQuery, type LiveQuery } from '../firebase/liveQuery';

export function queryStudentEnrolments(studentId: string): LiveQuery<Enrolment[]> {
  return createListQuery('enrolments', {
    key: ['student', studentId],
    persistence: { ownerId: studentId },
    constraints: [where('studentId', '==', studentId)],
  });
}
