const PAUSE_AND_SAJDA_MARKS = /[\u06d6-\u06dc\u06e9]/g;

/** Leaves single spaces only, which the word ranges in content/duas.json depend on. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function normalizeSearchSpelling(text: string): string {
  return normalizeText(text.replace(PAUSE_AND_SAJDA_MARKS, ''));
}
