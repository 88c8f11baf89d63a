import type { Role } from '@cavalletto/domain/people/types';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AttendanceParams } from './routes/attendance';
import type { BookingParams } from './routes/booking';
import type { CalendarParams } from './routes/calendar';
import type { ExamManagementParams } from './routes/examManagement';
import type { ImportsParams } from './routes/imports';
import type { ModulesParams } from './routes/modules';
import type { NoticesParams } from './routes/notices';
import type { PeopleParams } from './routes/people';
import type { SettingsParams } from './routes/settings';
import type { StudyPlanParams } from './routes/studyPlan';

export type TabName =
  'Calendar' | 'StudyPlan' | 'Exams' | 'Attendance' | 'Notices' | 'Modules' | 'People';

export type TabParams = Record<TabName, undefined>;

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AttendanceParams &
  BookingParams &
  CalendarParams &
  ExamManagementParams &
  ImportsParams &
  ModulesParams &
  NoticesParams &
  PeopleParams &
  SettingsParams &
  StudyPlanParams;

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export interface TabRoute {
  name: TabName;
  roles: readonly Role[];
  component: ComponentType;
}

export type StackRoute = {
  [Name in keyof StackParams]: {
    name: Name;
    roles: readonly Role[];
    component: ComponentType<StackScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
}[keyof StackParams];

/** The screens of one area. A role's navigator contains only the routes that list the role. */
export interface AreaRoutes {
  tabs: TabRoute[];
  stack: StackRoute[];
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParams {}
  }
}
