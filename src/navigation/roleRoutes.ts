import type { Role } from '@cavalletto/domain/people/types';
import { bookingRoutes } from './routes/booking';
import { settingsRoutes } from './routes/settings';
import type { StackRoute, TabName, TabRoute } from './types';

const AREA_ROUTES = [bookingRoutes, settingsRoutes];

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
