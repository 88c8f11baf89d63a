import { compact, range, uniq } from 'es-toolkit';
import { normalizeText } from '../common/search';
import type { Profile } from './types';

const MAX_PREFIX_LENGTH = 20;
// Each pair of words adds MAX_PAIRED_PREFIX_LENGTH² tokens, so these two limits allow 240.
const MAX_PAIRED_PREFIX_LENGTH = 4;
const MAX_PAIRED_WORD_COUNT = 6;

type SearchableFields = Pick<Profile, 'email' | 'fullName' | 'studentNumber'>;

function splitWords(text: string): string[] {
  return compact(normalizeText(text).split(/[\s,]+/));
}

/** Also splits at apostrophes and hyphens: "D’Amico" becomes "d" and "amico". */
function splitNameParts(text: string): string[] {
  return compact(normalizeText(text).split(/[\s,'-]+/));
}

function listSearchableWords({ email, fullName, studentNumber }: SearchableFields): string[] {
  return [
    ...splitWords(fullName),
    ...splitNameParts(fullName),
    ...splitWords(studentNumber ?? ''),
    email,
  ];
}

function listPrefixes(word: string, maxLength: number): string[] {
  return range(Math.min(word.length, maxLength)).map((index) => word.slice(0, index + 1));
}

function buildPairToken(words: string[]): string {
  return words
    .map((word) => word.slice(0, MAX_PAIRED_PREFIX_LENGTH))
    .sort()
    .join(' ');
}

function listPairTokens(fullName: string): string[] {
  const prefixLists = splitNameParts(fullName)
    .slice(0, MAX_PAIRED_WORD_COUNT)
    .map((word) => listPrefixes(word, MAX_PAIRED_PREFIX_LENGTH));
  return prefixLists.flatMap((prefixes, wordIndex) => {
    const laterPrefixes = prefixLists.slice(wordIndex + 1).flat();
    return prefixes.flatMap((first) =>
      laterPrefixes.map((second) => buildPairToken([first, second])),
    );
  });
}

/**
 * Firestore allows one `array-contains` filter in a query. So besides the prefixes of each word,
 * `searchTokens` holds the prefixes of each pair of name words, such as "fer giul".
 */
export function buildSearchFields(
  fields: SearchableFields,
): Pick<Profile, 'sortName' | 'searchTokens'> {
  const wordTokens = listSearchableWords(fields).flatMap((word) =>
    listPrefixes(word, MAX_PREFIX_LENGTH),
  );
  return {
    sortName: normalizeText(fields.fullName),
    searchTokens: uniq([...wordTokens, ...listPairTokens(fields.fullName)]),
  };
}

/**
 * Returns the most selective token of `searchText`, or null when it is blank. Tokens are truncated,
 * so `matchesProfileSearch` must still filter the profiles that have it.
 */
export function getSearchToken(searchText: string): string | null {
  const words = splitWords(searchText);
  // An email address or a student number is selective by itself.
  const identifier = words.find((word) => /[\d@]|\.\w/.test(word));
  if (identifier || words.length < 2) {
    return (identifier ?? words[0])?.slice(0, MAX_PREFIX_LENGTH) ?? null;
  }
  const longestParts = splitNameParts(searchText).sort(
    (first, second) => second.length - first.length,
  );
  return buildPairToken(longestParts.slice(0, 2));
}

/** Returns true when each word of `searchText` starts a name word, the email or the student number. */
export function matchesProfileSearch(fields: SearchableFields, searchText: string): boolean {
  const searchableWords = listSearchableWords(fields);
  return splitWords(searchText).every((prefix) =>
    searchableWords.some((word) => word.startsWith(prefix)),
  );
}
