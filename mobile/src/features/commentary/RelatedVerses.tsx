import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetRelatedVerses } from '@/api/generated';
import { Card, Section, SkeletonLines } from '@/components';
import { PlayButton } from '@/features/audio';
import { VerseCard } from '@/features/verse';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { VerseKey } from '@/quran';

export function RelatedVerseList({ verseKeys }: { verseKeys: VerseKey[] }): ReactElement | null {
  const { t } = useTranslation();
  if (verseKeys.length === 0) return null;

  return (
    <Section label={t('commentary.related')} testID="related-verses">
      {verseKeys.map((key) => (
        <VerseCard key={key} verseKey={key} actions={<PlayButton verseKey={key} />} />
      ))}
    </Section>
  );
}

/** An optional section, so it is left out when the server cannot be reached. */
export function RelatedVerses({ verseKey }: { verseKey: VerseKey }): ReactElement {
  const { t } = useTranslation();
  const { data, isLoading } = useGetRelatedVerses(
    { verseKey },
    { query: { enabled: useIsOnline(), staleTime: Infinity } },
  );
  if (!isLoading) return <RelatedVerseList verseKeys={data?.verseKeys ?? []} />;

  return (
    <Section label={t('commentary.related')}>
      <Card>
        <SkeletonLines />
      </Card>
    </Section>
  );
}
