import type { TextStyle } from 'react-native';

import type { LanguageInfo, Script } from '@/i18n/languages';

import type { textFontAssets } from './fontAssets';

type FontFamily = keyof typeof textFontAssets;
type Weight = 'regular' | 'semibold' | 'bold';

/** How far glyphs reach above and below their line, as multiples of the font size. */
type Overhang = readonly [top: number, bottom: number];

export const MAX_FONT_SCALE = 2;

const QURAN_OVERHANG: Overhang = [0.25, 0.55];

/** iOS and Android clip a Text to its box. This enlarges the box and leaves the layout as it is. */
function getOverhangStyle([top, bottom]: Overhang, fontSize: number): TextStyle {
  const paddingTop = Math.ceil(top * fontSize);
  const paddingBottom = Math.ceil(bottom * fontSize);
  return { paddingTop, paddingBottom, marginTop: -paddingTop, marginBottom: -paddingBottom };
}

interface ScriptTypography extends Record<Weight, FontFamily> {
  sizeRatio: number;
  /** Replaces `sizeRatio` in the title variant. */
  titleSizeRatio?: number;
  /** The smallest line height, as a multiple of the font size, that keeps lines apart. */
  minLineHeight: number;
  overhang?: Overhang;
}

const SCRIPT_TYPOGRAPHY: Record<Script, ScriptTypography> = {
  latin: {
    regular: 'Inter_400Regular',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
    sizeRatio: 1,
    minLineHeight: 1.2,
  },
  naskh: {
    regular: 'NotoNaskhArabic_400Regular',
    semibold: 'NotoNaskhArabic_700Bold',
    bold: 'NotoNaskhArabic_700Bold',
    sizeRatio: 1.14,
    titleSizeRatio: 1.08,
    minLineHeight: 1.72,
    overhang: [0.1, 0],
  },
  nastaliq: {
    regular: 'NotoNastaliqUrdu_400Regular',
    semibold: 'NotoNastaliqUrdu_700Bold',
    bold: 'NotoNastaliqUrdu_700Bold',
    sizeRatio: 1.02,
    titleSizeRatio: 0.9,
    minLineHeight: 2.3,
    overhang: [0.7, 0.2],
  },
  bengali: {
    regular: 'NotoSansBengali_400Regular',
    semibold: 'NotoSansBengali_700Bold',
    bold: 'NotoSansBengali_700Bold',
    sizeRatio: 1,
    minLineHeight: 1.6,
  },
};

const TEXT_VARIANTS = {
  title: { size: 28, weight: 'bold', lineHeight: 1.2 },
  heading: { size: 18, weight: 'bold', lineHeight: 1.3 },
  lead: { size: 17, weight: 'regular', lineHeight: 1.5 },
  body: { size: 16, weight: 'regular', lineHeight: 1.5 },
  bodyStrong: { size: 16, weight: 'semibold', lineHeight: 1.35 },
  small: { size: 14, weight: 'regular', lineHeight: 1.45 },
  smallStrong: { size: 14, weight: 'semibold', lineHeight: 1.3 },
  caption: { size: 13, weight: 'regular', lineHeight: 1.4 },
  captionStrong: { size: 13, weight: 'semibold', lineHeight: 1.3 },
  label: { size: 12, weight: 'bold', lineHeight: 1.3 },
  tab: { size: 11, weight: 'semibold', lineHeight: 1.3 },
} as const satisfies Record<string, { size: number; weight: Weight; lineHeight: number }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
export type TextAlignment = 'start' | 'center' | 'end';

// React Native swaps left and right on a node whose own direction is rtl.
const NATIVE_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;

/** Returns the style that lays text out in `direction`, whatever the direction of its parent. */
export function getDirectionStyle(direction: 'ltr' | 'rtl', alignment: TextAlignment): TextStyle {
  return { direction, writingDirection: direction, textAlign: NATIVE_ALIGNMENTS[alignment] };
}

/** `size` overrides the size of `variant`, in points before the script's size ratio. */
export function getFontStyle(
  variant: TextVariant,
  language: LanguageInfo,
  size: number = TEXT_VARIANTS[variant].size,
): TextStyle {
  const { weight, lineHeight } = TEXT_VARIANTS[variant];
  const typography = SCRIPT_TYPOGRAPHY[language.script];
  const sizeRatio = (variant === 'title' && typography.titleSizeRatio) || typography.sizeRatio;
  const fontSize = Math.round(size * sizeRatio);
  return {
    fontFamily: typography[weight],
    fontSize,
    lineHeight: Math.ceil(fontSize * Math.max(lineHeight, typography.minLineHeight)),
    ...(typography.overhang && getOverhangStyle(typography.overhang, fontSize)),
  };
}

export const QURAN_FONTS = {
  scheherazade: { family: 'ScheherazadeNew_400Regular', lineHeight: 2.05, sizeRatio: 1 },
  amiri: { family: 'AmiriQuran_400Regular', lineHeight: 2.35, sizeRatio: 0.92 },
  naskh: { family: 'NotoNaskhArabic_400Regular', lineHeight: 2.1, sizeRatio: 0.92 },
} as const satisfies Record<string, { family: FontFamily; lineHeight: number; sizeRatio: number }>;

export type QuranFont = keyof typeof QURAN_FONTS;

export function getQuranFontStyle(font: QuranFont, size: number): TextStyle {
  const { family, lineHeight, sizeRatio } = QURAN_FONTS[font];
  const fontSize = Math.round(size * sizeRatio);
  return {
    fontFamily: family,
    fontSize,
    lineHeight: Math.ceil(fontSize * lineHeight),
    // Marks on a line's first and last letter extend past the glyph box.
    paddingHorizontal: Math.ceil(fontSize / 6),
    ...getOverhangStyle(QURAN_OVERHANG, fontSize),
  };
}
