const en = {};

const it: typeof en = {};

export const calendar = { en, it };
