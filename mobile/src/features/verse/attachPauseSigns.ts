/** Joins each pause or sajda sign to the word before it, so that no line starts with one. */
export function attachPauseSigns(text: string): string {
  return text.replace(/ (?=[\u06D6-\u06DC\u06E9])/g, '\u00A0');
}
