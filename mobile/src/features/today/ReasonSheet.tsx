import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, Column, Sheet, useShowToast } from '@/components';
import { useRecordSignal } from '@/features/activity';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { useLanguage } from '@/i18n';

import { describeReason } from './describeReason';
import type { Entry } from './entries';

interface ReasonSheetProps {
  entry: Entry;
  isVisible: boolean;
  onClose(): void;
}

export function ReasonSheet({ entry, isVisible, onClose }: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const recordSignal = useRecordSignal();
  const showToast = useShowToast();
  const reportSaveFailure = useReportSaveFailure();

  function sendFeedback(signalType: 'more' | 'less'): void {
    onClose();
    recordSignal({ verseKey: entry.verseKey, topic: entry.topic, signalType }).then(
      () => showToast({ message: t(`today.reason.${signalType}Saved`) }),
      reportSaveFailure,
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('today.reason.title')}
      onClose={onClose}
      testID="reason-sheet"
    >
      <Card tone="band">
        <AppText variant="lead">{describeReason(entry.selectionReason, code, t)}</AppText>
      </Card>
      <AppText variant="small" color="secondaryText">
        {t('today.reason.method')}
      </AppText>
      <Column gap="sm">
        <Button
          icon="plus"
          label={t('today.reason.more')}
          onPress={() => sendFeedback('more')}
          testID="show-more"
        />
        <Button
          icon="minus"
          variant="secondary"
          label={t('today.reason.less')}
          onPress={() => sendFeedback('less')}
          testID="show-less"
        />
      </Column>
    </Sheet>
  );
}
