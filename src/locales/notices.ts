const en = {};

const it: typeof en = {};

export const notices = { en, it };
