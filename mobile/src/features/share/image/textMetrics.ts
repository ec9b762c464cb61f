import type { TextStyle } from 'react-native';

import { LANGUAGES, type Language, type Script } from '@/i18n';
import { getFontStyle, getQuranFontStyle, type QuranFont } from '@/theme';

import { TEXT_WIDTH } from './geometry';
import { splitWords } from './splitText';

/** The width of an average character as a fraction of the font size, measured on the corpus. */
const CHARACTER_WIDTHS: Record<Script | 'quran', number> = {
  quran: 0.385,
  latin: 0.5,
  naskh: 0.38,
  nastaliq: 0.375,
  bengali: 0.49,
};

const QURAN_FONT: QuranFont = 'scheherazade';

export interface TextBlock {
  text: string;
  /** Null for the Quran's own text. */
  language: Language | null;
  /** From 0, the smallest legible size, to 1, the size of a very short verse. */
  sizeLevel: number;
}

export function getBlockStyle({ language, sizeLevel }: TextBlock): TextStyle {
  return language
    ? getFontStyle('body', LANGUAGES[language], 16 + sizeLevel * 8)
    : getQuranFontStyle(QURAN_FONT, 23 + sizeLevel * 35);
}

/** Returns the space under the block. */
export function getBlockGap({ sizeLevel }: TextBlock): number {
  return 12 + sizeLevel * 10;
}

/** Wraps words of average characters, since React Native cannot measure text before layout. */
export function estimateBlockHeight(block: TextBlock): number {
  const { fontSize = 0, lineHeight = 0, paddingHorizontal = 0 } = getBlockStyle(block);
  const characterWidth =
    CHARACTER_WIDTHS[block.language ? LANGUAGES[block.language].script : 'quran'];
  const lineCapacity = (TEXT_WIDTH - 2 * Number(paddingHorizontal)) / (fontSize * characterWidth);
  let lineCount = 1;
  let lineLength = -1;
  for (const word of splitWords(block.text)) {
    const wordLength = word.replace(/\p{Mn}/gu, '').length;
    lineLength += wordLength + 1;
    if (lineLength > lineCapacity) {
      lineCount++;
      lineLength = wordLength;
    }
  }
  return lineCount * lineHeight + getBlockGap(block);
}
