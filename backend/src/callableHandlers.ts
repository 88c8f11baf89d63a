import type { CallableName, CallableResult } from '@cavalletto/domain/callables';
import { type CallableHandler, runCallable } from './common/runCallable';
import { attendanceHandlers } from './attendance/handlers';
import { calendarHandlers } from './calendar/handlers';
import { bookingHandlers } from './exams/bookingHandlers';
import { examManagementHandlers } from './exams/managementHandlers';
import { importHandlers } from './imports/handlers';
import { moduleHandlers } from './modules/handlers';
import { noticeHandlers } from './notices/handlers';
import { peopleHandlers } from './people/handlers';
import { settingsHandlers } from './settings/handlers';

const callableHandlers: { [Name in CallableName]: CallableHandler<Name> } = {
  ...attendanceHandlers,
  ...bookingHandlers,
  ...calendarHandlers,
  ...examManagementHandlers,
  ...importHandlers,
  ...moduleHandlers,
  ...noticeHandlers,
  ...peopleHandlers,
  ...settingsHandlers,
};

export function handleCall<Name extends CallableName>(
  name: Name,
  uid: string | undefined,
  data: unknown,
  academyEmail?: unknown,
): Promise<CallableResult<Name>> {
  return runCallable(name, callableHandlers[name], uid, data, academyEmail);
}
