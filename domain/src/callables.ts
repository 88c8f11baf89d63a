import type * as z from 'zod';
import type { Result } from './common/contract';
import { attendanceCallables } from './attendance/callables';
import { calendarCallables } from './calendar/callables';
import { bookingCallables } from './exams/bookingCallables';
import { examManagementCallables } from './exams/managementCallables';
import { importCallables } from './imports/callables';
import { moduleCallables } from './modules/callables';
import { noticeCallables } from './notices/callables';
import { peopleCallables } from './people/callables';
import { settingsCallables } from './settings/callables';

/** Every callable that needs a signed-in profile. `signIn` is declared in `auth/signIn.ts`. */
export const callableContracts = {
  ...attendanceCallables,
  ...bookingCallables,
  ...calendarCallables,
  ...examManagementCallables,
  ...importCallables,
  ...moduleCallables,
  ...noticeCallables,
  ...peopleCallables,
  ...settingsCallables,
};

type Contracts = typeof callableContracts;

export type CallableName = keyof Contracts;

/** The input as the client sends it. */
export type CallableRequest<Name extends CallableName> = z.input<Contracts[Name]['input']>;

/** The input after parsing, as the handler receives it. */
export type CallableInput<Name extends CallableName> = z.output<Contracts[Name]['input']>;

export type CallableOutput<Name extends CallableName> = z.output<Contracts[Name]['output']>;

export type CallableResult<Name extends CallableName> = Result<CallableOutput<Name>>;
