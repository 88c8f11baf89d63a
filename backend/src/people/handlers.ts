export const peopleHandlers = {};
