import { LANGUAGES, type Language } from '@/i18n';
import { getArabicText, getTranslation, type VerseKey } from '@/quran';
import { getFontStyle } from '@/theme';

import { GEOMETRIES, type Aspect } from './geometry';
import { splitText } from './splitText';
import { estimateBlockHeight, type TextBlock } from './textMetrics';

export const REFERENCE_SIZE = 16;
export const CREDIT_SIZE = 12;
export const DIVIDER_HEIGHT = 14;

const SIZE_LEVELS = [1, 0.85, 0.7, 0.6, 0.5, 0.4, 0.32, 0.25, 0.18, 0.12, 0.06, 0];

export interface ShareDraft {
  verseKey: VerseKey;
  /** An index into `TEMPLATES`. */
  template: number;
  aspect: Aspect;
  showTranslation: boolean;
}

type Passage = Omit<TextBlock, 'sizeLevel'>;

function estimateCaptionHeight(language: Language): number {
  const getLineHeight = (size: number): number =>
    getFontStyle('caption', LANGUAGES[language], size).lineHeight ?? 0;
  return DIVIDER_HEIGHT + getLineHeight(REFERENCE_SIZE) + getLineHeight(CREDIT_SIZE);
}

/** Gives all images the largest size at which each fits. Returns undefined when none does. */
function fitImages(images: Passage[][], maxHeight: number): TextBlock[][] | undefined {
  const applyLevel = (sizeLevel: number): TextBlock[][] =>
    images.map((passages) => passages.map((passage) => ({ ...passage, sizeLevel })));
  const isFitting = (blocks: TextBlock[]): boolean =>
    blocks.reduce((sum, block) => sum + estimateBlockHeight(block), 0) <= maxHeight;
  return SIZE_LEVELS.map(applyLevel).find((candidate) => candidate.every(isFitting));
}

function spreadPassage(passage: Passage, maxHeight: number, imageCount = 1): TextBlock[][] {
  const images = splitText(passage.text, imageCount).map((text) => [{ ...passage, text }]);
  return fitImages(images, maxHeight) ?? spreadPassage(passage, maxHeight, imageCount + 1);
}

/**
 * Returns the text blocks of each image. A verse that is not legible on one image continues on
 * several, the Arabic first. `language` is that of the translation and the caption.
 */
export function planImages(
  { verseKey, aspect, showTranslation }: Omit<ShareDraft, 'template'>,
  language: Language,
): TextBlock[][] {
  const maxHeight = GEOMETRIES[aspect].textHeight - estimateCaptionHeight(language);
  const passages: Passage[] = [{ text: getArabicText(verseKey), language: null }];
  if (showTranslation) passages.push({ text: getTranslation(verseKey, language), language });
  return (
    fitImages([passages], maxHeight) ??
    passages.flatMap((passage) => spreadPassage(passage, maxHeight))
  );
}
