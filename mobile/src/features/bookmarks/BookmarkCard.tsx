import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useShowToast } from '@/components';
import { PlayButton } from '@/features/audio';
import { VerseCard } from '@/features/verse';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { useLanguage } from '@/i18n';
import { formatReference, type VerseKey } from '@/quran';
import { useRecordStore } from '@/storage';

import { bookmarkCollection } from './bookmark';

export function BookmarkCard({ verseKey }: { verseKey: VerseKey }): ReactElement {
  const { t } = useTranslation();
  const store = useRecordStore();
  const showToast = useShowToast();
  const reportSaveFailure = useReportSaveFailure();
  const reference = formatReference(verseKey, useLanguage().code);

  async function removeWithUndo(): Promise<void> {
    const bookmark = await store.getRecord(bookmarkCollection, verseKey);
    await store.deleteRecord(bookmarkCollection, verseKey);
    if (!bookmark) return;
    showToast({
      message: t('bookmarks.removed'),
      action: {
        label: t('common.undo'),
        onPress: () =>
          store.putRecord(bookmarkCollection, verseKey, bookmark).catch(reportSaveFailure),
      },
    });
  }

  return (
    <VerseCard
      verseKey={verseKey}
      actions={
        <>
          <PlayButton verseKey={verseKey} />
          <IconButton
            icon="bookmark-solid"
            label={t('bookmarks.remove', { reference })}
            onPress={() => removeWithUndo().catch(reportSaveFailure)}
            testID={`remove-bookmark-${verseKey}`}
          />
        </>
      }
    />
  );
}
