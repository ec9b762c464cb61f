import './pluralRules';

import { createInstance, type FormatterModule, type i18n, type TFunction } from 'i18next';

import { LANGUAGES, type Language } from './languages';
import { formatNumber, isolateForeignText } from './numbers';

const LOCALE_LOADERS: Record<Language, () => object> = {
  en: () => require('./locales/en.json'),
  ar: () => require('./locales/ar.json'),
  tr: () => require('./locales/tr.json'),
  fr: () => require('./locales/fr.json'),
  ur: () => require('./locales/ur.json'),
  bn: () => require('./locales/bn.json'),
  id: () => require('./locales/id.json'),
  ms: () => require('./locales/ms.json'),
  ha: () => require('./locales/ha.json'),
};

/** Gives every interpolated number the language's digits, and isolates text in RTL languages. */
function createValueFormatter(language: Language): FormatterModule {
  return {
    type: 'formatter',
    init: () => undefined,
    add: () => undefined,
    addCached: () => undefined,
    format(value: unknown) {
      if (typeof value === 'number') return formatNumber(value, language);
      return LANGUAGES[language].direction === 'rtl'
        ? isolateForeignText(String(value))
        : String(value);
    },
  };
}

const instances = new Map<Language, i18n>();

/** Returns the i18next instance of `language`, loading its texts on first use. */
export function getInstance(language: Language): i18n {
  let instance = instances.get(language);
  if (!instance) {
    instance = createInstance().use(createValueFormatter(language));
    void instance.init({
      lng: language,
      fallbackLng: false,
      initAsync: false,
      resources: { [language]: { translation: LOCALE_LOADERS[language]() } },
      interpolation: { escapeValue: false, alwaysFormat: true },
    });
    instances.set(language, instance);
  }
  return instance;
}

/** For text outside the component tree, or in another language than the interface's. */
export function getTranslator(language: Language): TFunction {
  return getInstance(language).t;
}
