import { splitFoldedWords } from '@/lib/splitFoldedWords';

/** Reads a number from 1 to `maxNumber` in any keyboard's digits. Returns null for other text. */
export function parseNumber(text: string, maxNumber: number): number | null {
  const digits = splitFoldedWords(text).join(' ');
  const number = /^\d+$/.test(digits) ? Number(digits) : 0;
  return number >= 1 && number <= maxNumber ? number : null;
}
