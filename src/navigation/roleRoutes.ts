import type { Role } from '@cavalletto/domain/people/types';
import { attendanceRoutes } from './routes/attendance';
import { bookingRoutes } from './routes/booking';
import { calendarRoutes } from './routes/calendar';
import { examManagementRoutes } from './routes/examManagement';
import { importsRoutes } from './routes/imports';
import { modulesRoutes } from './routes/modules';
import { noticesRoutes } from './routes/notices';
import { peopleRoutes } from './routes/people';
import { settingsRoutes } from './routes/settings';
import { studyPlanRoutes } from './routes/studyPlan';
import type { StackRoute, TabName, TabRoute } from './types';

const AREA_ROUTES = [
  attendanceRoutes,
  bookingRoutes,
  calendarRoutes,
  examManagementRoutes,
  importsRoutes,
  modulesRoutes,
  noticesRoutes,
  peopleRoutes,
  settingsRoutes,
  studyPlanRoutes,
];

const TAB_ORDER: Record<Role, TabName[]> = {
  student: ['Calendar', 'StudyPlan', 'Exams', 'Attendance', 'Notices'],
  teacher: ['Calendar', 'Attendance', 'Exams', 'Notices'],
  staff: ['Calendar', 'Exams', 'Modules', 'Notices', 'People'],
};

export function listTabRoutes(role: Role): TabRoute[] {
  const routes = AREA_ROUTES.flatMap(({ tabs }) => tabs).filter(({ roles }) =>
    roles.includes(role),
  );
  return TAB_ORDER[role].flatMap((tabName) => routes.filter(({ name }) => name === tabName));
}

export function listStackRoutes(role: Role): StackRoute[] {
  return AREA_ROUTES.flatMap(({ stack }) => stack).filter(({ roles }) => roles.includes(role));
}
