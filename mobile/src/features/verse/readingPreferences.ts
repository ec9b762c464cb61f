import { useProfile, type Profile } from '@/features/profile';
import type { Language } from '@/i18n';
import type { QuranFont } from '@/theme';

const ARABIC_FONT_SIZES: Record<Profile['arabicTextSize'], number> = {
  small: 23,
  medium: 27,
  large: 32,
  extraLarge: 38,
};

export interface ReadingPreferences {
  translationLanguage: Language;
  quranFont: QuranFont;
  arabicFontSize: number;
  isArabicFirst: boolean;
  showsTransliteration: boolean;
}

export function useReadingPreferences(): ReadingPreferences {
  const profile = useProfile();
  return {
    translationLanguage: profile.translationLanguage ?? profile.uiLanguage,
    quranFont: profile.quranFont,
    arabicFontSize: ARABIC_FONT_SIZES[profile.arabicTextSize],
    isArabicFirst: profile.arabicReading !== 'none',
    showsTransliteration: profile.showsTransliteration ?? profile.arabicReading !== 'fluent',
  };
}
