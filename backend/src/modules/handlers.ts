export const moduleHandlers = {};
