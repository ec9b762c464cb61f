import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '@/components';
import { getQuranFontStyle } from '@/theme';

import { attachPauseSigns } from './attachPauseSigns';
import { useReadingPreferences } from './readingPreferences';

// In points. At a larger size, the longest words do not fit a card on a narrow phone.
const MAX_FONT_SIZE = 54;

interface ArabicTextProps extends AppTextProps {
  /** Multiplies the user's chosen size. */
  scale?: number;
}

/** Quran text in the user's font and size. Its children must come from the corpus. */
export function ArabicText({ scale = 1, style, children, ...rest }: ArabicTextProps): ReactElement {
  const { quranFont, arabicFontSize } = useReadingPreferences();
  return (
    <AppText
      language="ar"
      maxFontSizeMultiplier={Math.min(2, MAX_FONT_SIZE / arabicFontSize)}
      testID="arabic-text"
      style={[getQuranFontStyle(quranFont, arabicFontSize * scale), style]}
      {...rest}
    >
      {typeof children === 'string' ? attachPauseSigns(children) : children}
    </AppText>
  );
}
