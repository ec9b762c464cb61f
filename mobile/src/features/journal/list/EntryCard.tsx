import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/errors';
import { AppText, Card, Notice, Row, SkeletonLines, Tag, Touchable } from '@/components';
import { useFormatter, useLanguage } from '@/i18n';
import { inferLanguage } from '@/lib/inferLanguage';
import { formatReference } from '@/quran';
import { spacing } from '@/theme';

import { buildExcerpt } from '../excerpt';
import { useLatestText } from '../useLatestText';
import { useOpenEntry } from '../useOpenEntry';

export function EntryCard({ entryId }: { entryId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const { formatDate } = useFormatter();
  const openEntry = useOpenEntry();
  const { content, isDraft, isConflictCopy, error, retryLoading } = useLatestText(entryId);

  if (error && !content) {
    return (
      <Notice
        isError
        message={describeError(error, t)}
        action={{ label: t('common.retry'), onPress: retryLoading }}
        testID="entry-read-error"
      />
    );
  }
  if (content === null) return null;
  if (content === undefined) {
    return (
      <Card>
        <SkeletonLines lineCount={5} />
      </Card>
    );
  }

  return (
    <Touchable
      role="button"
      accessibilityHint={t('journal.openHint')}
      onPress={() => openEntry(entryId)}
      testID="journal-entry"
    >
      <Card style={{ gap: spacing.sm }}>
        <Row wrap justify="space-between">
          <AppText variant="captionStrong" color="secondaryText">
            {formatDate(content.date, 'weekdayDayMonth')}
          </AppText>
          {content.verseKey && <Tag label={formatReference(content.verseKey, code)} />}
        </Row>
        {content.promptText !== '' && (
          <AppText variant="bodyStrong" language={content.language} numberOfLines={2}>
            {content.promptText}
          </AppText>
        )}
        <AppText
          size={15}
          color="secondaryText"
          language={inferLanguage(content.body, content.language)}
          numberOfLines={3}
        >
          {buildExcerpt(content.body)}
        </AppText>
        {(isDraft || isConflictCopy) && (
          <Row wrap>
            {isDraft && <Tag icon="edit-2" background="highlight" label={t('journal.draft')} />}
            {isConflictCopy && <Tag icon="copy" label={t('journal.copy')} />}
          </Row>
        )}
      </Card>
    </Touchable>
  );
}
