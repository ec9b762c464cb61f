// More than three lines hold at the smallest text size.
const MAX_WORD_COUNT = 60;

/** Returns the start of `body` as one paragraph, so a list never lays out a whole entry. */
export function buildExcerpt(body: string): string {
  return body.trim().split(/\s+/, MAX_WORD_COUNT).join(' ');
}
