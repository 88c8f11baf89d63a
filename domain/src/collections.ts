import type { Attendance, AttendanceAttempts, AttendanceWindow } from './attendance/types';
import type { Lesson } from './calendar/types';
import type { AuditEntry } from './common/auditEntry';
import type { DataFormat } from './common/dataFormat';
import type { Booking, ExamSession, SeatAvailability, WaitlistEntry } from './exams/types';
import type { Module, Programme, Room } from './modules/types';
import type { NoticeDelivery } from './notices/delivery';
import type { Notice, NoticeRead } from './notices/types';
import type { Profile, ProfileKey, PublicProfile } from './people/types';
import type { Enrolment } from './study-plan/types';

/** Record type of each top-level Firestore collection. */
export interface Collections {
  attendance: Attendance;
  attendanceAttempts: AttendanceAttempts;
  attendanceWindows: AttendanceWindow;
  auditEntries: AuditEntry;
  bookings: Booking;
  enrolments: Enrolment;
  examSessions: ExamSession;
  lessons: Lesson;
  metadata: DataFormat;
  modules: Module;
  noticeDeliveries: NoticeDelivery;
  noticeReads: NoticeRead;
  notices: Notice;
  profileKeys: ProfileKey;
  profiles: Profile;
  programmes: Programme;
  publicProfiles: PublicProfile;
  rooms: Room;
  seatAvailability: SeatAvailability;
  waitlistEntries: WaitlistEntry;
}

export type CollectionName = keyof Collections;
