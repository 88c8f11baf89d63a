export const examManagementHandlers = {};
