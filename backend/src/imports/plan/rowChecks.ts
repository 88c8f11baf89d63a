import type { Locale } from '@cavalletto/domain/common/locale';
import type { ImportField } from '@cavalletto/domain/imports/columns';
import { rowMessages } from '@cavalletto/domain/imports/rowMessages';
import type { ImportRow } from '@cavalletto/domain/imports/types';
import { compact, pickBy, uniq } from 'es-toolkit';
import type * as z from 'zod';
import { RefusalError } from '../../common/RefusalError';
import { parseInput } from '../../common/runCallable';

/** Returns the error that refuses the current row, and no other, because of the cell in `field`. */
export function createRowRefusal(
  field: ImportField,
  selectMessage: (messages: typeof rowMessages.en, locale: Locale) => string,
): RefusalError {
  return new RefusalError(
    'invalid_row',
    (locale) => selectMessage(rowMessages[locale], locale),
    field,
  );
}

/** Parses the cells that are not blank. A blank cell is undefined, so `??` keeps the stored value. */
export function parseCells<Schema extends z.ZodType>(
  schema: Schema,
  { cells }: ImportRow,
  locale: Locale,
): z.output<Schema> {
  return parseInput(schema, pickBy(cells, Boolean), locale);
}

/** Returns the distinct values that `schema` parses from `cellTexts`, without blank or invalid ones. */
export function listValidValues(
  schema: z.ZodType<string | null>,
  cellTexts: (string | undefined)[],
): string[] {
  const values = uniq(compact(cellTexts)).map((text) => schema.safeParse(text).data);
  return uniq(compact(values));
}

/** Runs a form's `assertRule`, and attributes its refusal to the cell in `field`. */
export function checkCell(field: ImportField, assertRule: () => void): void {
  try {
    assertRule();
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    throw createRowRefusal(field, (_messages, locale) => error.toRefusal(locale).message);
  }
}
