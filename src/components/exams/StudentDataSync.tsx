import { useStudentAttendance } from '../../hooks/attendance/useStudentAttendance';
import { useOpenExamOffers } from '../../hooks/exams/useExamOffers';

/** Keeps the plan, exams and attendance in the offline cache, also before their tabs are opened. */
export function StudentDataSync(): null {
  useOpenExamOffers();
  useStudentAttendance();
  return null;
}
