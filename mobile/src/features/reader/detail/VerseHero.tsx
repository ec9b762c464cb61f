import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText, HeroCard, Row, Tag } from '@/components';
import { PlayButton } from '@/features/audio';
import { BookmarkButton } from '@/features/bookmarks';
import { ShareButton } from '@/features/share';
import { isLongVerse, VerseText } from '@/features/verse';
import { useLanguage } from '@/i18n';
import { formatVerseKey, getJuzNumber, isSajdaVerse, type VerseKey } from '@/quran';
import { spacing } from '@/theme';

import { CopyButton } from './CopyButton';

// On a narrower phone, a labelled play button would wrap the row of buttons.
const MIN_WIDTH_FOR_LABEL = 360;

export function VerseHero({ verseKey }: { verseKey: VerseKey }): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const hasPlayLabel = useWindowDimensions().width >= MIN_WIDTH_FOR_LABEL;
  // A long verse is hard to follow when centred, and would push its buttons off the screen.
  const isShort = !isLongVerse(verseKey);

  const actions = (
    <Row wrap justify="space-between" style={{ paddingTop: spacing.xs }}>
      <PlayButton verseKey={verseKey} variant="primary" hasLabel={hasPlayLabel} />
      <Row>
        <CopyButton verseKey={verseKey} />
        <BookmarkButton verseKey={verseKey} variant="onHero" />
        <ShareButton verseKey={verseKey} variant="onHero" />
      </Row>
    </Row>
  );

  return (
    <HeroCard>
      <Row justify="space-between">
        <Row wrap fill>
          <Tag
            background="heroControl"
            label={t('reader.juz', { number: getJuzNumber(verseKey) })}
          />
          {isSajdaVerse(verseKey) && <Tag background="highlight" label={t('reader.sajda')} />}
        </Row>
        <AppText variant="smallStrong">{formatVerseKey(verseKey, code)}</AppText>
      </Row>
      {!isShort && actions}
      <VerseText verseKey={verseKey} align={isShort ? 'center' : 'start'} />
      {isShort && actions}
    </HeroCard>
  );
}
