export const attendanceHandlers = {};
