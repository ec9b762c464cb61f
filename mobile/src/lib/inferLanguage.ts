import { LANGUAGES, type Language } from '@/i18n/languages';

/** Captures a Latin, an Arabic or a Bengali letter. */
const LETTER_PATTERN = /([a-zA-Z\u00C0-\u024F])|([\u0620-\u064A\u0671-\u06D3])|([\u0985-\u09B9])/;
const URDU_ONLY_LETTER_PATTERN = /[ٹڈڑںھہے]/;

/**
 * Returns a language whose font and direction suit `text`, which the user typed. The first letter
 * decides, as in the Unicode bidirectional algorithm. `preferredLanguage` wins if its script fits.
 */
export function inferLanguage(text: string, preferredLanguage: Language): Language {
  const [, latinLetter, arabicLetter, bengaliLetter] = LETTER_PATTERN.exec(text) ?? [];
  const { script, direction } = LANGUAGES[preferredLanguage];
  if (bengaliLetter) return 'bn';
  if (latinLetter && script !== 'latin') return 'en';
  if (arabicLetter && direction !== 'rtl') return URDU_ONLY_LETTER_PATTERN.test(text) ? 'ur' : 'ar';
  return preferredLanguage;
}
