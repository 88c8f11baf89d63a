import { closeAttendance } from './closeAttendance';
import { markAttendance } from './markAttendance';
import { openAttendance } from './openAttendance';
import { registerAttendance } from './registerAttendance';

export const attendanceHandlers = {
  closeAttendance,
  markAttendance,
  openAttendance,
  registerAttendance,
};
