import { deburr } from 'es-toolkit';

const collator = new Intl.Collator('it', { numeric: true });

/** Orders names as a reader expects: "Aula 4" comes before "Aula 12". */
export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}

/** Removes case and accents: "Niccolò D’Amico" becomes "niccolo d'amico". */
export function normalizeText(text: string): string {
  return deburr(text).toLowerCase().replaceAll('’', "'").trim();
}

/** Returns true when every word of `query` occurs in `text`, ignoring case and accents. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
