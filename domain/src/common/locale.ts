export const LOCALES = ['it', 'en'] as const;

export type Locale = (typeof LOCALES)[number];

export type Localized<Value> = Record<Locale, Value>;

export function mapLocales<Value>(createValue: (locale: Locale) => Value): Localized<Value> {
  return { it: createValue('it'), en: createValue('en') };
}
