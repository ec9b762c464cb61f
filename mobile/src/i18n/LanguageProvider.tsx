import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createFormatter, type Formatter } from './formatter';
import { getInstance } from './instance';
import { LANGUAGES, type Language, type LanguageInfo } from './languages';

const LanguageContext = createContext<Language>('en');

export function LanguageProvider(props: { language: Language; children: ReactNode }): ReactElement {
  return (
    <LanguageContext value={props.language}>
      <I18nextProvider i18n={getInstance(props.language)}>{props.children}</I18nextProvider>
    </LanguageContext>
  );
}

/** Returns the interface language. */
export function useLanguage(): LanguageInfo {
  return LANGUAGES[use(LanguageContext)];
}

export function useFormatter(): Formatter {
  const language = use(LanguageContext);
  return useMemo(() => createFormatter(language), [language]);
}
