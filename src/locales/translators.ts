// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { type Locale, mapLocales } from '@cavalletto/domain/common/locale';
import { mapValues } from 'es-toolkit';
import { createInstance, type i18n } from 'i18next';
import { attendance } from './attendance';
import { auth } from './auth';
import { booking } from './booking';
import { calendar } from './calendar';
import { common } from './common';
import { examManagement } from './examManagement';
import { imports } from './imports';
import { modules } from './modules';
import { notices } from './notices';
import { people } from './people';
import { settings } from './settings';
import { studyPlan } from './studyPlan';

const catalogs = {
  attendance,
  auth,
  booking,
  calendar,
  common,
  examManagement,
  imports,
  modules,
  notices,
  people,
  settings,
  studyPlan,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof catalogs]: (typeof catalogs)[Name]['en'] } };
  }
}

function createTranslator(locale: Locale): i18n {
  const translator = createInstance();
  void translator.init({
    lng: locale,
    resources: { [locale]: { translation: mapValues(catalogs, (catalog) => catalog[locale]) } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return translator;
}

export const translators = mapLocales(createTranslator);
