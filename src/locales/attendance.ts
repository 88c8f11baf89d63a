const en = {};

const it: typeof en = {};

export const attendance = { en, it };
