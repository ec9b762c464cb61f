import type { ReactElement } from 'react';

import { AppText, HeroCard } from '@/components';
import { VerseText } from '@/features/verse';
import { useLanguage } from '@/i18n';
import { formatReference } from '@/quran';

const PREVIEW_VERSE_KEY = '94:6';

/** Follows the stored reading preferences, which change with each answer. */
export function VersePreview(): ReactElement {
  const { code } = useLanguage();
  return (
    <HeroCard testID="verse-preview">
      <AppText variant="captionStrong" align="center">
        {formatReference(PREVIEW_VERSE_KEY, code)}
      </AppText>
      <VerseText verseKey={PREVIEW_VERSE_KEY} align="center" />
    </HeroCard>
  );
}
