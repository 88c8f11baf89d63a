import type { AuditValue } from '@cavalletto/domain/common/auditEntry';
import { peopleMessages } from '@cavalletto/domain/people/messages';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { RefusalError } from '../common/RefusalError';

/** A pass earned at an exam session follows its booking's outcome, so only that can change it. */
export function assertNotPassedAtExam({ passedBookingId }: Enrolment): void {
  if (passedBookingId) {
    throw new RefusalError('passed_at_exam', (locale) => peopleMessages[locale].passedAtExam);
  }
}

export function toPassAuditValue({
  state,
  grade,
  passedAt,
}: Pick<Enrolment, 'state' | 'grade' | 'passedAt'>): AuditValue {
  return { state, grade, passedAt };
}
