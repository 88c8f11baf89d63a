const en = {};

const it: typeof en = {};

export const people = { en, it };
