import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { limit, orderBy, where } from 'firebase/firestore';
import { createListQuery, type LiveQuery } from '../firebase/liveQuery';

/** The `maxCount` most recently passed enrolments of a module, latest first. */
export function queryLatestPasses(moduleId: string, maxCount: number): LiveQuery<Enrolment[]> {
  return createListQuery('enrolments', {
    key: ['latestPasses', moduleId, maxCount],
    persistence: 'never',
    constraints: [
      where('moduleId', '==', moduleId),
      where('state', '==', 'passed'),
      orderBy('passedAt', 'desc'),
      limit(maxCount),
    ],
  });
}
