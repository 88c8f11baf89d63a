import { ExamSessionFormScreen } from '../../screens/exams/ExamSessionFormScreen';
import { RosterScreen } from '../../screens/exams/RosterScreen';
import { StaffExamsScreen } from '../../screens/exams/StaffExamsScreen';
import { TeacherExamsScreen } from '../../screens/exams/TeacherExamsScreen';
import type { AreaRoutes } from '../types';

export type ExamManagementParams = {
  Roster: { sessionId: string };
  ExamSessionForm: { sessionId?: string; moduleId?: string } | undefined;
};

export const examManagementRoutes: AreaRoutes = {
  tabs: [
    { name: 'Exams', roles: ['staff'], component: StaffExamsScreen },
    { name: 'Exams', roles: ['teacher'], component: TeacherExamsScreen },
  ],
  stack: [
    { name: 'Roster', roles: ['staff', 'teacher'], component: RosterScreen },
    { name: 'ExamSessionForm', roles: ['staff'], component: ExamSessionFormScreen },
  ],
};
