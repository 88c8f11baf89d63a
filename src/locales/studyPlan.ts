const en = {};

const it: typeof en = {};

export const studyPlan = { en, it };
