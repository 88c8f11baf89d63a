import type { Locale } from '@cavalletto/domain/common/locale';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { translators } from '../locales/translators';
import { createRequiredContext } from './createRequiredContext';

const [LocaleContext, useLocale] = createRequiredContext<Locale>('LocaleContext');

export { useLocale };

export function LocaleProvider({
  locale,
  children,
}: {
  locale: Locale;
  children: ReactNode;
}): ReactNode {
  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={translators[locale]}>{children}</I18nextProvider>
    </LocaleContext>
  );
}
