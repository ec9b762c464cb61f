import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '@/components';
import { getQuranFontStyle } from '@/theme';

import { attachPauseSigns } from './attachPauseSigns';
import { useReadingPreferences } from './readingPreferences';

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
      maxFontSizeMultiplier={1.4}
      testID="arabic-text"
      style={[getQuranFontStyle(quranFont, arabicFontSize * scale), style]}
      {...rest}
    >
      {typeof children === 'string' ? attachPauseSigns(children) : children}
    </AppText>
  );
}
