export const calendarHandlers = {};
