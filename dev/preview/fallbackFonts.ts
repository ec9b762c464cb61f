import { textFontAssets } from '@/theme/fontAssets';
import { Asset } from 'expo-asset';

const FALLBACKS = [
  {
    asset: textFontAssets.NotoNaskhArabic_400Regular,
    unicodeRange: 'U+0600-06FF, U+FB50-FDFF',
    skippedFamily: /Arabic|Urdu|Amiri|Scheherazade/,
  },
  {
    asset: textFontAssets.NotoSansBengali_400Regular,
    unicodeRange: 'U+0980-09FF',
    skippedFamily: /Bengali/,
  },
];

/** A phone takes a missing glyph, such as ﷺ in English text, from a system font. A desktop may have none. */
export function installFallbackFonts(): void {
  for (const { asset, unicodeRange, skippedFamily } of FALLBACKS) {
    const source = `url("${Asset.fromModule(asset).uri}")`;
    for (const family of Object.keys(textFontAssets).filter((name) => !skippedFamily.test(name))) {
      document.fonts.add(new FontFace(family, source, { unicodeRange }));
    }
  }
}
