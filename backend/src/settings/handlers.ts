import { registerPushToken } from './registerPushToken';

export const settingsHandlers = { registerPushToken };
