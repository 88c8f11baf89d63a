import { ROLES } from '@cavalletto/domain/people/types';
import { LessonDetailScreen } from '../../screens/calendar/LessonDetailScreen';
import { LessonFormScreen } from '../../screens/calendar/LessonFormScreen';
import { StaffCalendarScreen } from '../../screens/calendar/StaffCalendarScreen';
import { StudentCalendarScreen } from '../../screens/calendar/StudentCalendarScreen';
import { TeacherCalendarScreen } from '../../screens/calendar/TeacherCalendarScreen';
import type { AreaRoutes } from '../types';

export type CalendarParams = {
  LessonDetail: { lessonId: string };
  /** `moduleId` and `dateKey` (YYYY-MM-DD) are the initial values of a new lesson. */
  LessonForm: { lessonId?: string; moduleId?: string; dateKey?: string } | undefined;
};

export const calendarRoutes: AreaRoutes = {
  tabs: [
    { name: 'Calendar', roles: ['student'], component: StudentCalendarScreen },
    { name: 'Calendar', roles: ['teacher'], component: TeacherCalendarScreen },
    { name: 'Calendar', roles: ['staff'], component: StaffCalendarScreen },
  ],
  stack: [
    { name: 'LessonDetail', roles: ROLES, component: LessonDetailScreen },
    { name: 'LessonForm', roles: ['staff'], component: LessonFormScreen },
  ],
};
