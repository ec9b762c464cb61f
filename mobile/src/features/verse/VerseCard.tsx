import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Row, Touchable } from '@/components';
import { useLanguage } from '@/i18n';
import { formatReference, type VerseKey } from '@/quran';
import { MIN_TARGET_SIZE } from '@/theme';

import { useOpenVerse } from './useOpenVerse';
import { VerseText } from './VerseText';

interface VerseCardProps {
  verseKey: VerseKey;
  /** Buttons at the end of the reference's row. */
  actions?: ReactNode;
  /** Replaces the whole verse, for example with a snippet. */
  children?: ReactNode;
}

/** A verse in a list. Pressing its text opens Verse detail. */
export function VerseCard({ verseKey, actions, children }: VerseCardProps): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const openVerse = useOpenVerse();

  return (
    <Card testID={`verse-card-${verseKey}`}>
      <Row justify="space-between">
        <AppText variant="smallStrong">{formatReference(verseKey, code)}</AppText>
        <Row>{actions}</Row>
      </Row>
      <Touchable
        role="button"
        accessibilityHint={t('verse.open')}
        onPress={() => openVerse(verseKey)}
        style={{ minHeight: MIN_TARGET_SIZE }}
        testID="open-verse"
      >
        {children ?? <VerseText verseKey={verseKey} isCompact />}
      </Touchable>
    </Card>
  );
}
