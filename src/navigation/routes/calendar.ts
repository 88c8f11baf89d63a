import type { AreaRoutes } from '../types';

export type CalendarParams = {
  LessonDetail: { lessonId: string };
  LessonForm: { lessonId?: string; moduleId?: string } | undefined;
};

export const calendarRoutes: AreaRoutes = { tabs: [], stack: [] };
