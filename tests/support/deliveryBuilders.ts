import type { PushMessage } from '@cavalletto/domain/notices/push';
import type { ExamEvent } from '@cavalletto/domain/notices/types';

/** By default the exam is on Tuesday 9 February 2027 at 09:30 in Rome. */
export function buildTestExamEvent(fields: Partial<ExamEvent> = {}): ExamEvent {
  return {
    uid: 'booking',
    sequence: 0,
    isCancelled: false,
    moduleTitle: 'Pittura 2',
    roomName: 'Aula Magna',
    startsAt: Date.parse('2027-02-09T08:30Z'),
    bookingClosesAt: Date.parse('2027-02-02T22:59Z'),
    ...fields,
  };
}

export function buildTestPush({
  profileId = 'student',
  ...fields
}: Partial<PushMessage & { profileId: string }> = {}): PushMessage {
  return {
    title: 'Office hours',
    body: 'Open from 9:30.',
    category: 'office',
    data: { profileId, deepLink: 'notices/1', examEvent: null },
    ...fields,
  };
}
