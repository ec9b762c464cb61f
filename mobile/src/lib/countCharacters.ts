/** Counts Unicode code points, the unit of every text limit in the app and on the server. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
