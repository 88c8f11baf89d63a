import type { AreaRoutes } from '../types';

export type AttendanceParams = {
  RegisterAttendance: { lessonId: string };
  OpenAttendance: { lessonId: string };
  ModuleAttendance: { moduleId: string };
  PendingAttendance: undefined;
};

export const attendanceRoutes: AreaRoutes = { tabs: [], stack: [] };
