import { ports } from './ports';

export const DEV_ISSUER_URL = `http://127.0.0.1:${ports.issuer}`;
export const DEV_CLIENT_ID = 'cavalletto-dev';
