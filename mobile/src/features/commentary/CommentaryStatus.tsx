import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError, hasErrorCode } from '@/api/errors';
import { Card, EmptyState, ErrorState, Section, SkeletonLines } from '@/components';

import type { CommentaryState } from './useCommentary';

const PARTS = ['meaning', 'context', 'wisdom'] as const;

/** What stands in for a commentary that is loading or cannot be had. */
export function CommentaryStatus({ state }: { state: CommentaryState }): ReactElement {
  const { t } = useTranslation();

  if (state.status === 'offline')
    return (
      <EmptyState
        icon="wifi-off"
        title={t('search.offlineTitle')}
        message={t('commentary.offlineMessage')}
        testID="commentary-offline"
      />
    );
  if (state.status === 'failed' && hasErrorCode(state.error, 'quota_exceeded'))
    return (
      <EmptyState
        icon="moon"
        title={t('commentary.overQuota')}
        message={describeError(state.error, t)}
        action={{ label: t('chat.seeOptions'), onPress: state.retry }}
        testID="commentary-over-quota"
      />
    );
  if (state.status === 'failed') return <ErrorState error={state.error} onRetry={state.retry} />;

  return (
    <>
      {PARTS.map((part) => (
        <Section key={part} label={t(`commentary.${part}`)} testID="commentary-loading">
          <Card>
            <SkeletonLines />
          </Card>
        </Section>
      ))}
    </>
  );
}
