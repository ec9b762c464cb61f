import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ErrorState, Screen, ScreenHeader, SkeletonLines } from '@/components';
import { useGoBack } from '@/hooks/useGoBack';
import { useLanguage } from '@/i18n';
import { useRecordStore } from '@/storage';

import { draftCollection, parseEntryDate } from '../entry';
import type { Prompt } from '../useOpenEntry';
import { loadEditorContent } from './drafts';
import { EntryEditor } from './EntryEditor';

export function JournalEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const store = useRecordStore();
  const goBack = useGoBack();
  const params = useLocalSearchParams<
    { entryId: string } & Partial<Record<keyof Prompt, string>>
  >();
  const { entryId, promptText = '', verseKey, language = code } = params;
  const blankDraft = draftCollection.schema.safeParse({
    id: entryId,
    date: parseEntryDate(entryId),
    promptText,
    verseKey,
    language,
    body: '',
    baseUpdatedAt: null,
  }).data;

  // Read once per visit: a cached or refreshed record must never replace the text being typed.
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['journalEditor', store.owner, entryId],
    queryFn: () => (blankDraft ? loadEditorContent(store, blankDraft) : null),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (data) return <EntryEditor key={entryId} content={data} />;

  return (
    <Screen header={<ScreenHeader title={t('journal.title')} />}>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {isPending && (
        <Card>
          <SkeletonLines lineCount={6} />
        </Card>
      )}
      {data === null && (
        <EmptyState
          icon="compass"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('common.back'), onPress: goBack }}
        />
      )}
    </Screen>
  );
}
