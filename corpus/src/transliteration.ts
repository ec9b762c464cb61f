import { normalizeText } from './text';

const UNDERLINED_LETTERS: Record<string, string> = {
  a: 'ā',
  d: 'ḍ',
  h: 'ḥ',
  s: 'ṣ',
  t: 'ṭ',
  th: 'dh',
};

// The source marks a pronounced vowel as silent in these words of 6:85, 18:31 and 30:36.
const MISMARKED_WORDS = /wa<b>i<\/b>ly<u>|way<b>a<\/b>lbasoona|Wa<b>i<\/b><u>tha<\/u>/g;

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
    .replace(MISMARKED_WORDS, (word) => word.replace(/<\/?b>/g, ''))
    .replaceAll('AA', 'ʿ')
    .replace(/<i><u>(.*?)<\/u><\/i>/gi, (_, letters: string) =>
      convertUnderlinedLetters(letters.replace(/th/gi, (th) => copyCapitalization(th, 'ẓ'))),
    )
    .replace(/<u>(.*?)<\/u>/gi, (_, letters: string) => convertUnderlinedLetters(letters))
    // The article before a sun letter: a<b>l</b>rr becomes ar-r.
    .replace(/<b>a?l<\/b>([tdsz]h|\p{L})\1/giu, '$1-$1')
    // Hamzat al-wasl after a prefix: wa<b>a</b>l becomes wal, and wa<b>o</b>sjud becomes wasjud.
    .replace(/(?<=\p{L})<b>[aio]<\/b>(?=\p{L})/giu, '')
    .replace(/<[^>]*>/g, '')
    .replaceAll('ooo', 'ūʾu')
    .replace(/ee/gi, (vowel) => copyCapitalization(vowel, 'ī'))
    .replace(/oo/gi, (vowel) => copyCapitalization(vowel, 'ū'))
    .replace(/o/gi, (vowel) => copyCapitalization(vowel, 'u'));
  return normalizeText(text);
}
