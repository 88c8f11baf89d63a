/** Path patterns of the screens that a notice, push or reminder can open, by route name. */
export const DEEP_LINK_PATTERNS = {
  Booking: 'bookings/:bookingId',
  ExamSession: 'exams/:sessionId',
  Roster: 'rosters/:sessionId',
  LessonDetail: 'lessons/:lessonId',
  NoticeDetail: 'notices/:noticeId',
} as const;

export function buildDeepLink(routeName: keyof typeof DEEP_LINK_PATTERNS, id: string): string {
  return DEEP_LINK_PATTERNS[routeName].replace(/:\w+/, id);
}
