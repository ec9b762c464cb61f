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

/** Keeps a fragment of unknown direction from reordering the text around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}
