export interface Option<Value> {
  value: Value;
  label: string;
  /** Second line in a list of options. Searches match it too. */
  description?: string;
}
