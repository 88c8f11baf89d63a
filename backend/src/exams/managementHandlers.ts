import { cancelExamSession } from './cancelExamSession';
import { cancelStudentBooking } from './cancelStudentBooking';
import { recordOutcome } from './recordOutcome';
import { saveExamSession } from './saveExamSession';
import { setExamSessionStatus } from './setExamSessionStatus';

export const examManagementHandlers = {
  cancelExamSession,
  cancelStudentBooking,
  recordOutcome,
  saveExamSession,
  setExamSessionStatus,
};
