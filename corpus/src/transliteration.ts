import { normalizeText } from './text';

const UNDERLINED_LETTERS: Record<string, string> = {
  a: 'ā',
  d: 'ḍ',
  h: 'ḥ',
  s: 'ṣ',
  t: 'ṭ',
  th: 'dh',
};

function copyCapitalization(source: string, replacement: string): string {
  if (!/^\p{Lu}/u.test(source)) return replacement;
  return replacement.charAt(0).toUpperCase() + replacement.slice(1);
}

function convertUnderlinedLetters(letters: string): string {
  return letters.replace(/th|[adhst]/gi, (letter) =>
    copyCapitalization(letter, UNDERLINED_LETTERS[letter.toLowerCase()] ?? letter),
  );
}

/**
 * Converts Tanzil's markup to diacritics. Underlined letters are long or emphatic, an underlined
 * italic "th" is ẓ, and bold letters are silent. Bold endings, silent only at a pause, are kept.
 */
export function convertTransliteration(markup: string): string {
  const text = markup
    .replaceAll('AA', 'ʿ')
    .replace(/<i><u>(.*?)<\/u><\/i>/gi, (_, letters: string) =>
      convertUnderlinedLetters(letters.replace(/th/gi, (th) => copyCapitalization(th, 'ẓ'))),
    )
    .replace(/<u>(.*?)<\/u>/gi, (_, letters: string) => convertUnderlinedLetters(letters))
    // The article before a sun letter: a<b>l</b>rr becomes ar-r.
    .replace(/<b>a?l<\/b>([tdsz]h|\p{L})\1/giu, '$1-$1')
    // The connecting alif after a prefix: wa<b>a</b>l becomes wal.
    .replace(/(?<=\p{L})<b>a<\/b>(?=\p{L})/giu, '')
    .replace(/<[^>]*>/g, '')
    .replaceAll('ooo', 'ūʾu')
    .replace(/ee/gi, (vowel) => copyCapitalization(vowel, 'ī'))
    .replace(/oo/gi, (vowel) => copyCapitalization(vowel, 'ū'))
    .replace(/o/gi, (vowel) => copyCapitalization(vowel, 'u'));
  return normalizeText(text);
}
