import { expect, it } from 'vitest';
import { assertNotExpired } from './expiry';

it('caps expiresAt at 12 seconds after receivedAt', () => {
  expect(() => assertNotExpired(Date.now() + 60_000, Date.now() - 12_001)).toThrow('code timeout');
});
