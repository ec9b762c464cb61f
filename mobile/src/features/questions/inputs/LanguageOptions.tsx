import type { ReactElement } from 'react';

import { OptionList } from '@/components';
import { LANGUAGE_CODES, LANGUAGES, type Language } from '@/i18n';

interface LanguageOptionsProps {
  value: Language;
  onChange(language: Language): void;
}

/** The nine languages, each in its own name and script. */
export function LanguageOptions({ value, onChange }: LanguageOptionsProps): ReactElement {
  const options = LANGUAGE_CODES.map((code) => ({
    value: code,
    label: LANGUAGES[code].nativeName,
    labelLanguage: code,
  }));
  return <OptionList prefersGrid options={options} selectedValues={[value]} onSelect={onChange} />;
}
