import { expect, it } from 'vitest';
import { addFailure, extractCodeDigits, hasValidCode } from './code';

it.each([
  [59_999, true],
  [60_000, false],
])('takes a code that is %i ms old as valid: %s', (now, expected) => {
  const attendanceWindow = { id: 'a', lessonId: 'a', code: '482917', codeIssuedAt: 0, open: true };

  expect(hasValidCode(attendanceWindow, now)).toBe(expected);
});

it.each([
  [599_999, true],
  [600_000, false],
])('blocks on a fifth failure %i ms after the first: %s', (now, expected) => {
  const attempts = { id: 'a', failureTimes: [0, 1, 2, 3], isBlocked: false };

  expect(addFailure(attempts, now).isBlocked).toBe(expected);
});

it.each([
  ['482 917', '482917'],
  ['Codice: 048-291', '048291'],
  ['4829170', '482917'],
])('extracts the digits of %j', (text, expected) => {
  expect(extractCodeDigits(text)).toBe(expected);
});
