import type { Locale } from '@cavalletto/domain/common/locale';
import { createErrorMap } from '@cavalletto/domain/common/validation';
import { type FieldErrors, type FieldValues, get, type Resolver, set } from 'react-hook-form';
import type * as z from 'zod';

/**
 * Validates a form with `schema`, and reports the first issue of each field.
 * With @hookform/resolvers, Metro would bundle react-hook-form twice.
 */
export function createResolver<Values extends FieldValues, Input>(
  schema: z.ZodType<Input, Values>,
  locale: Locale,
): Resolver<Values, unknown, Input> {
  return (values) => {
    const result = schema.safeParse(values, { error: createErrorMap(locale) });
    if (result.success) return { values: result.data, errors: {} };

    const errors: FieldErrors<Values> = {};
    for (const { path, code, message } of result.error.issues) {
      const fieldName = path.join('.');
      if (!get(errors, fieldName)) set(errors, fieldName, { type: code, message });
    }
    return { values: {}, errors };
  };
}
