import type { Localized } from '../common/locale';

export const NOTICE_CATEGORIES = ['timetable', 'office', 'deadline', 'event', 'course'] as const;

export type NoticeCategory = (typeof NOTICE_CATEGORIES)[number];

/** `booking` covers confirmations, exam changes and results, and cannot be muted. */
export type PushCategory = NoticeCategory | 'booking';

export interface NoticeText {
  title: string;
  body: string;
}

export interface NoticeAudience {
  audience: 'all' | 'year' | 'module' | 'profile';
  /** The year, module id or profile id. Null for audience `all`. */
  audienceValue: string | null;
}

/** The exam that a notice is about, as it stood when the notice was written. */
export interface ExamEvent {
  /** iCalendar UID: the booking id for a student, the exam session id for a teacher. */
  uid: string;
  /** iCalendar SEQUENCE. */
  sequence: number;
  isCancelled: boolean;
  moduleTitle: string;
  roomName: string;
  startsAt: number;
  bookingClosesAt: number;
}

export interface Notice extends NoticeText, NoticeAudience {
  id: string;
  /** Null for a notice that the system wrote. */
  authorId: string | null;
  category: NoticeCategory;
  pushCategory: PushCategory;
  /** `all`, `year:2`, `module:<id>` or `profile:<id>`. */
  audienceKey: string;
  /** Text of a system notice in each language. Null for a notice that a person wrote. */
  translations: Localized<NoticeText> | null;
  /** App path that the notice opens; see `common/deepLinks.ts`. */
  deepLink: string | null;
  /** When set, the notice is also emailed with this calendar event. */
  examEvent: ExamEvent | null;
  createdAt: number;
}

export interface NoticeRead {
  /** `profileId_noticeId`. */
  id: string;
  noticeId: string;
  profileId: string;
  readAt: number;
}
