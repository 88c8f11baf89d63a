import { expect, it } from 'vitest';
import { courseYearSchema, emailSchema, idSchema, nameSchema } from './schemas';
import { createErrorMap } from './validation';

it.each([
  ['a blank name', nameSchema, '  ', 'This field is required.'],
  ['a missing name', nameSchema, undefined, 'This field is required.'],
  ['a name of 201 characters', nameSchema, 'a'.repeat(201), 'Use at most 200 characters.'],
  ['an email without a domain', emailSchema, 'giulia@', 'Enter a valid email address.'],
  ['an id with a path separator', idSchema, 'a/b', 'This value is not valid.'],
  ['a fractional year', courseYearSchema, 1.5, 'Enter a whole number.'],
  ['year 6', courseYearSchema, 6, 'Enter 5 or less.'],
])('describes %s', (_description, schema, value, expected) => {
  const { error } = schema.safeParse(value, { error: createErrorMap('en') });

  expect(error?.issues[0]?.message).toBe(expected);
});

it('trims and lowercases an email', () => {
  expect(emailSchema.parse(' Giulia@Accademia.example ')).toBe('giulia@accademia.example');
});
