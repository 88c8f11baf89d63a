import { ModuleAttendanceScreen } from '../../screens/attendance/ModuleAttendanceScreen';
import { OpenAttendanceScreen } from '../../screens/attendance/OpenAttendanceScreen';
import { PendingAttendanceScreen } from '../../screens/attendance/PendingAttendanceScreen';
import { RegisterAttendanceScreen } from '../../screens/attendance/RegisterAttendanceScreen';
import { StudentAttendanceScreen } from '../../screens/attendance/StudentAttendanceScreen';
import { TeacherAttendanceScreen } from '../../screens/attendance/TeacherAttendanceScreen';
import type { AreaRoutes } from '../types';

export type AttendanceParams = {
  RegisterAttendance: { lessonId: string };
  /** `shouldOpenWindow` issues a code on arrival; without it the screen only lists the students. */
  OpenAttendance: { lessonId: string; shouldOpenWindow?: boolean };
  ModuleAttendance: { moduleId: string };
  PendingAttendance: undefined;
};

export const attendanceRoutes: AreaRoutes = {
  tabs: [
    { name: 'Attendance', roles: ['student'], component: StudentAttendanceScreen },
    { name: 'Attendance', roles: ['teacher'], component: TeacherAttendanceScreen },
  ],
  stack: [
    { name: 'RegisterAttendance', roles: ['student'], component: RegisterAttendanceScreen },
    { name: 'OpenAttendance', roles: ['teacher', 'staff'], component: OpenAttendanceScreen },
    { name: 'ModuleAttendance', roles: ['teacher', 'staff'], component: ModuleAttendanceScreen },
    { name: 'PendingAttendance', roles: ['staff'], component: PendingAttendanceScreen },
  ],
};
