const en = {};

const it: typeof en = {};

export const examManagement = { en, it };
