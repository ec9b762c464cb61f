import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  EmptyState,
  Row,
  Screen,
  ScreenHeader,
  SkeletonLines,
  Tag,
  Touchable,
} from '@/components';
import { VerseText } from '@/features/verse';
import { useGoBack } from '@/hooks/useGoBack';
import { useToday } from '@/hooks/useToday';
import { useFormatter, useLanguage } from '@/i18n';
import { formatReference, getTopicTexts } from '@/quran';
import { useRecord, useRecordIds } from '@/storage';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { dailyEntryCollection, getEntryDate, selectPastEntryIds } from './entries';

function PastDayCard({ entryId }: { entryId: string }): ReactElement {
  const { code } = useLanguage();
  const { formatDate } = useFormatter();
  const router = useRouter();
  const entry = useRecord(dailyEntryCollection, entryId).data;

  return (
    <Touchable
      role="button"
      onPress={() => router.push(`/days/${entryId}`)}
      style={{ marginBottom: spacing.md }}
      testID="past-day"
    >
      <Card style={{ gap: spacing.xs }}>
        <Row wrap justify="space-between">
          <AppText variant="caption" color="secondaryText">
            {formatDate(getEntryDate(entryId), 'dayMonthYear')}
          </AppText>
          {entry && <Tag label={getTopicTexts(entry.topic, code).name} />}
        </Row>
        {entry ? (
          <>
            <AppText variant="heading">{formatReference(entry.verseKey, code)}</AppText>
            <VerseText verseKey={entry.verseKey} isCompact />
          </>
        ) : (
          <SkeletonLines />
        )}
      </Card>
    </Touchable>
  );
}

export function PastDaysScreen(): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const today = useToday();
  const goBack = useGoBack();
  const entryIds = useRecordIds(dailyEntryCollection).data;
  const pastEntryIds = selectPastEntryIds(entryIds ?? [], today, code);
  const isEmpty = entryIds !== undefined && pastEntryIds.length === 0;

  const emptyState = (
    <EmptyState
      icon="calendar"
      title={t('today.pastDays.emptyTitle')}
      message={t('today.pastDays.emptyMessage')}
      action={{ label: t('notFound.action'), onPress: goBack }}
      testID="no-past-days"
    />
  );

  return (
    <Screen
      isScrollable={isEmpty}
      header={<ScreenHeader title={t('today.pastDays.title')} />}
      testID="past-days-screen"
    >
      {isEmpty ? (
        emptyState
      ) : (
        <FlashList
          data={pastEntryIds}
          keyExtractor={(entryId) => entryId}
          renderItem={({ item }) => <PastDayCard entryId={item} />}
          ListEmptyComponent={<SkeletonLines />}
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.md }}
        />
      )}
    </Screen>
  );
}
