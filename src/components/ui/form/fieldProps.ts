import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds a field to the value `name` of a form from `useSubmitForm`. */
export interface FieldProps<Values extends FieldValues, Input> {
  control: Control<Values, unknown, Input>;
  name: FieldPath<Values>;
  label: string;
  /** Help text below the field. An error replaces it. */
  hint?: string;
}
