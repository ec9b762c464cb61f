import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/errors';
import { ReportReason, useCreateReport, type ReportSource } from '@/api/generated';
import {
  AppText,
  Button,
  Column,
  ListGroup,
  Notice,
  OptionCard,
  Sheet,
  TextField,
  ToggleRow,
  useShowToast,
} from '@/components';
import { countCharacters } from '@/lib/countCharacters';

const MAX_COMMENT_LENGTH = 1000;
const REASON_ICONS = {
  inaccurate: 'x-circle',
  disrespectful: 'slash',
  harmful: 'alert-triangle',
  unhelpful: 'thumbs-down',
  other: 'more-horizontal',
} as const;

interface ReportSheetProps {
  isVisible: boolean;
  text: string;
  source: ReportSource;
  screenshot: Blob | null;
  onClose(): void;
}

export function ReportSheet({
  text,
  source,
  screenshot,
  ...props
}: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [reason, setReason] = useState<ReportReason>();
  const [comment, setComment] = useState('');
  const [includesScreenshot, setIncludesScreenshot] = useState(false);
  const report = useCreateReport({ mutation: { onSuccess: finishReport } });

  function finishReport(): void {
    setReason(undefined);
    setComment('');
    setIncludesScreenshot(false);
    props.onClose();
    showToast({ message: t('reports.sent') });
  }

  function sendReport(): void {
    if (!reason) return;
    const attachment = includesScreenshot && screenshot ? screenshot : undefined;
    report.mutate({ data: { reason, text, source, comment, screenshot: attachment } });
  }

  const footer = (
    <Column gap="sm">
      {report.isError && (
        <Notice isError message={describeError(report.error, t)} testID="report-error" />
      )}
      <Button
        label={t('reports.send')}
        isDisabled={!reason || countCharacters(comment) > MAX_COMMENT_LENGTH}
        isLoading={report.isPending}
        onPress={sendReport}
        testID="send-report"
      />
    </Column>
  );

  return (
    <Sheet {...props} footer={footer} title={t('reports.title')} testID="report-sheet">
      <AppText variant="small" color="secondaryText">
        {t('reports.explanation')}
      </AppText>
      <Column gap="sm" role="radiogroup" aria-label={t('reports.reason')}>
        {Object.values(ReportReason).map((value) => (
          <OptionCard
            key={value}
            icon={REASON_ICONS[value]}
            label={t(`reports.reasons.${value}`)}
            isSelected={value === reason}
            onPress={() => setReason(value)}
            style={{ minHeight: 48 }}
            testID={`report-reason-${value}`}
          />
        ))}
      </Column>
      <TextField
        multiline
        label={t('reports.comment')}
        placeholder={t('reports.comment')}
        value={comment}
        onChangeText={setComment}
        characterLimit={comment ? MAX_COMMENT_LENGTH : undefined}
        style={{ minHeight: 72 }}
        testID="report-comment"
      />
      {screenshot && (
        <ListGroup>
          <ToggleRow
            label={t('reports.screenshot')}
            description={t('reports.screenshotHint')}
            isOn={includesScreenshot}
            onChange={setIncludesScreenshot}
            testID="report-screenshot"
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
