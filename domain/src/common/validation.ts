import type * as z from 'zod';
import type { Locale, Localized } from './locale';

const en = {
  required: 'This field is required.',
  invalid: 'This value is not valid.',
  email: 'Enter a valid email address.',
  integer: 'Enter a whole number.',
  emptySelection: 'Choose at least one.',
  minValue: (limit: string) => `Enter ${limit} or more.`,
  maxValue: (limit: string) => `Enter ${limit} or less.`,
  maxLength: (limit: string) => `Use at most ${limit} characters.`,
  maxItemCount: (limit: string) => `Choose at most ${limit}.`,
};

const it: typeof en = {
  required: 'Campo obbligatorio.',
  invalid: 'Questo valore non è valido.',
  email: 'Inserisci un indirizzo email valido.',
  integer: 'Inserisci un numero intero.',
  emptySelection: 'Scegli almeno una voce.',
  minValue: (limit) => `Inserisci almeno ${limit}.`,
  maxValue: (limit) => `Inserisci al massimo ${limit}.`,
  maxLength: (limit) => `Usa al massimo ${limit} caratteri.`,
  maxItemCount: (limit) => `Scegli al massimo ${limit} voci.`,
};

function describeIssue(issue: z.core.$ZodRawIssue, locale: Locale): string {
  const messages = { en, it }[locale];
  switch (issue.code) {
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return messages.required;
      return ['int', 'number'].includes(issue.expected) ? messages.integer : messages.invalid;
    case 'invalid_format':
      return issue.format === 'email' ? messages.email : messages.invalid;
    case 'too_small':
      if (issue.origin === 'string') return messages.required;
      if (issue.origin === 'array') return messages.emptySelection;
      return messages.minValue(issue.minimum.toLocaleString(locale));
    case 'too_big': {
      const limit = issue.maximum.toLocaleString(locale);
      if (issue.origin === 'string') return messages.maxLength(limit);
      return issue.origin === 'array' ? messages.maxItemCount(limit) : messages.maxValue(limit);
    }
    case 'custom':
      return (issue.params as Localized<string> | undefined)?.[locale] ?? messages.invalid;
    default:
      return messages.invalid;
  }
}

/** Returns the zod error map that words validation issues in `locale`, for forms and callables. */
export function createErrorMap(locale: Locale): z.core.$ZodErrorMap {
  return (issue) => describeIssue(issue, locale);
}

/** Returns the options of a zod `refine` that reports `message` on `field`. */
export function createFieldIssue(
  field: string,
  message: Localized<string>,
): { path: string[]; params: Localized<string> } {
  return { path: [field], params: message };
}
