import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { assertParametersSet, deliverySecrets, parameters } from './parameters';

const ALL_PARAMETERS = { ...parameters, ...deliverySecrets };

beforeEach(() => {
  for (const { name } of Object.values(ALL_PARAMETERS)) vi.stubEnv(name, 'value');
});

afterEach(() => vi.unstubAllEnvs());

it('accepts a complete configuration', () => {
  expect(() => assertParametersSet(ALL_PARAMETERS)).not.toThrow();
});

it('names each parameter and secret without a value', () => {
  vi.stubEnv('PUSH_RELAY_URL', undefined);
  vi.stubEnv('SMTP_URL', '');

  expect(() => assertParametersSet(ALL_PARAMETERS)).toThrow(
    'Missing deployment parameters: PUSH_RELAY_URL, SMTP_URL',
  );
});
