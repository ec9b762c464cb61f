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
          <AppText variant="heading">{formatReference(entry.verseKey, code)}</AppText>
        ) : (
          <SkeletonLines lineCount={1} />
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
      isScrollable={false}
      header={<ScreenHeader title={t('today.pastDays.title')} />}
      testID="past-days-screen"
    >
      <FlashList
        data={selectPastEntryIds(entryIds ?? [], today, code)}
        keyExtractor={(entryId) => entryId}
        renderItem={({ item }) => <PastDayCard entryId={item} />}
        ListEmptyComponent={entryIds ? emptyState : <SkeletonLines />}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.md }}
      />
    </Screen>
  );
}
