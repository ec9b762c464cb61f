import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type ControlVariant } from '@/components';
import { useRecordSignal } from '@/features/activity';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { useLanguage } from '@/i18n';
import { formatReference, type VerseKey } from '@/quran';
import { useServices } from '@/services';
import { useRecord, useRecordStore } from '@/storage';
import { playSelectionHaptic } from '@/theme';

import { bookmarkCollection } from './bookmark';

interface BookmarkButtonProps {
  verseKey: VerseKey;
  variant?: ControlVariant;
}

export function BookmarkButton({ verseKey, variant }: BookmarkButtonProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const store = useRecordStore();
  const recordSignal = useRecordSignal();
  const reportSaveFailure = useReportSaveFailure();
  const isBookmarked = Boolean(useRecord(bookmarkCollection, verseKey).data);
  const reference = formatReference(verseKey, useLanguage().code);

  async function toggleBookmark(): Promise<void> {
    playSelectionHaptic();
    if (isBookmarked) return store.deleteRecord(bookmarkCollection, verseKey);
    const createdAt = clock.getNow().toISOString();
    await store.putRecord(bookmarkCollection, verseKey, { verseKey, createdAt });
    await recordSignal({ verseKey, signalType: 'bookmark' });
  }

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark-solid' : 'bookmark'}
      label={t(isBookmarked ? 'bookmarks.remove' : 'bookmarks.add', { reference })}
      variant={variant}
      onPress={() => toggleBookmark().catch(reportSaveFailure)}
      testID={`bookmark-${verseKey}`}
    />
  );
}
