import { expect, it } from 'vitest';
import { getFirstName, getInitials } from './names';

it.each([
  ['Giulia Maria Ferri', 'GF'],
  [' özge  şahin ', 'ÖŞ'],
  ['Caravaggio', 'C'],
])('abbreviates %j as %s', (fullName, expectedInitials) => {
  expect(getInitials(fullName)).toBe(expectedInitials);
});

it('takes the first word as the first name', () => {
  expect(getFirstName(' Giulia Maria Ferri')).toBe('Giulia');
});
