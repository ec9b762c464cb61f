import { LANGUAGES, type Language } from './languages';

/** Replaces the ASCII digits of `text` with the digits of `language`. */
export function localizeDigits(text: string, language: Language): string {
  return text.replace(/\d/g, (digit) => LANGUAGES[language].digits.charAt(Number(digit)));
}

// Intl.NumberFormat is not used: the digits that it selects differ between iOS and Android.
export function formatNumber(value: number, language: Language): string {
  const { groupSeparator, decimalSeparator } = LANGUAGES[language];
  const [integerPart = '', fractionPart] = String(value).split('.');
  const grouped = integerPart.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  const text = fractionPart ? grouped + decimalSeparator + fractionPart : grouped;
  return localizeDigits(text, language);
}

/** Keeps a fragment such as 2:255 in left-to-right order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

const STARTS_WITH_ARABIC_SCRIPT = /^[^A-Za-z]*[\u0621-\u064A\u0671-\u06D3]/;

/**
 * Keeps a name or a price from reordering the right-to-left text around it. Arabic script is left
 * as it is: Android takes a paragraph's direction from its first letter outside any isolate.
 */
export function isolateForeignText(text: string): string {
  return STARTS_WITH_ARABIC_SCRIPT.test(text) ? text : `\u2068${text}\u2069`;
}
