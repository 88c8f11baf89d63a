import type { AreaRoutes } from '../types';

export type AttendanceParams = {
  RegisterAttendance: { lessonId: string };
  /** `shouldOpenWindow` issues a code on arrival; without it the screen only lists the students. */
  OpenAttendance: { lessonId: string; shouldOpenWindow?: boolean };
  ModuleAttendance: { moduleId: string };
  PendingAttendance: undefined;
};

export const attendanceRoutes: AreaRoutes = { tabs: [], stack: [] };
