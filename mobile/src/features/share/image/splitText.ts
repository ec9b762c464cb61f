// A pause sign, a sajda sign or spaced punctuation belongs to the word before it.
const WORD_SEPARATOR = / (?![\u06D6-\u06DC\u06E9?!:;»])/;
const PAUSE_AT_END = /[\u06D6-\u06D8\u06DA.,;:?!،؛؟۔।]$/;
/** How far a part may deviate from an even length in order to end at a pause. */
const PAUSE_TOLERANCE = 0.2;

export function splitWords(text: string): string[] {
  return text.split(WORD_SEPARATOR);
}

/** Splits between words into parts of similar length. Joined by spaces they equal `text`. */
export function splitText(text: string, partCount: number): string[] {
  if (partCount === 1) return [text];
  const targetLength = text.length / partCount;
  let length = -1;
  const boundaries = splitWords(text).map((word) => {
    length += word.length + 1;
    const deviation = Math.abs(length - targetLength) / targetLength;
    return { length, cost: deviation + (PAUSE_AT_END.test(word) ? 0 : PAUSE_TOLERANCE) };
  });
  const boundary = boundaries.reduce((best, other) => (other.cost < best.cost ? other : best));
  return [
    text.slice(0, boundary.length),
    ...splitText(text.slice(boundary.length + 1), partCount - 1),
  ];
}
