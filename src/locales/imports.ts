const en = {};

const it: typeof en = {};

export const imports = { en, it };
