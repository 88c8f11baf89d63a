import { describe, expect, it } from 'vitest';
import { buildSearchFields, getSearchToken, matchesProfileSearch } from './search';

function buildFields(fullName: string) {
  return { fullName, email: 'g.ferri24@studenti.accademia.example', studentNumber: '024158' };
}

function hasSearchToken(fullName: string, searchText: string) {
  return buildSearchFields(buildFields(fullName)).searchTokens.includes(getSearchToken(searchText));
}

describe.each([
  ['Giulia Ferri', 'giu'],
  ['Giulia Ferri', ' FERRI '],
  ['Giulia Ferri', 'giulia fer'],
  ['Giulia Ferri', 'ferri giulia'],
  ['Giulia Ferri', 'Ferri, G'],
  ['Giulia Ferri', '0241'],
  ['Giulia Ferri', 'giulia 0241'],
  ['Giulia Ferri', 'G.Ferri24@studenti.accademia.example'],
  ['Niccolò D’Amico', 'niccolo'],
  ['Niccolò D’Amico', "d'am"],
  ['Niccolò D’Amico', 'amico'],
  ['Niccolò D’Amico', "d'amico nic"],
  ['Özge Şahin', 'sahin ozge'],
  ['Anna-Maria De Luca', 'de luca maria'],
  ['Maria Vittoria Della Rovere Castiglioni', 'castiglioni maria vittoria'],
])('%s searched as "%s"', (fullName, searchText) => {
  it('has the token that the query uses', () => {
    expect(hasSearchToken(fullName, searchText)).toBe(true);
  });

  it('passes the filter', () => {
    expect(matchesProfileSearch(buildFields(fullName), searchText)).toBe(true);
  });
});

it('excludes another surname from the query of a two-word search', () => {
  expect(hasSearchToken('Giulia Abate', 'giulia fer')).toBe(false);
});

it('filters out a surname that shares only the truncated token', () => {
  expect(matchesProfileSearch(buildFields('Giulia Ferrari'), 'giulia ferri')).toBe(false);
});

it.each(['', '  ', ','])('has no token for the blank search %j', (searchText) => {
  expect(getSearchToken(searchText)).toBeNull();
});

it('bounds the token count of a 200-character name', () => {
  const fullName = [...'abcdefghijklmnopqrstuvwxy'].map((letter) => letter.repeat(7)).join(' ');

  expect(buildSearchFields(buildFields(fullName)).searchTokens.length).toBeLessThan(500);
});

it('sorts by the name without case and accents', () => {
  expect(buildSearchFields(buildFields('Özge Şahin')).sortName).toBe('ozge sahin');
});
