const en = {};

const it: typeof en = {};

export const modules = { en, it };
