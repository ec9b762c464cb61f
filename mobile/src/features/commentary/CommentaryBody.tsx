import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Commentary } from '@/api/generated';
import { AiLabel, AppText, Card, Column, ListGroup, Row, Section } from '@/components';
import { useRecordActivity, useRecordSignal } from '@/features/activity';
import { ReportButton } from '@/features/reports';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import type { VerseKey } from '@/quran';
import { spacing } from '@/theme';

import { describeSource } from './describeSource';
import { MeaningSection } from './MeaningSection';
import { Paragraphs } from './Paragraphs';
import { QuotationSection } from './QuotationSection';
import { RelatedVerseList } from './RelatedVerses';

function useRecordReading(verseKey: VerseKey): void {
  const recordActivity = useRecordActivity();
  const recordSignal = useRecordSignal();
  const reportSaveFailure = useReportSaveFailure();
  const recordReading = useEffectEvent((key: VerseKey) => {
    Promise.all([
      recordActivity('commentary'),
      recordSignal({ verseKey: key, signalType: 'commentary' }),
    ]).catch(reportSaveFailure);
  });
  useEffect(() => recordReading(verseKey), [verseKey]);
}

interface CommentaryBodyProps {
  verseKey: VerseKey;
  commentary: Commentary;
}

export function CommentaryBody({ verseKey, commentary }: CommentaryBodyProps): ReactElement {
  const { t } = useTranslation();
  const { meaning, context, practicalAdvice, quotations, sources } = commentary;
  useRecordReading(verseKey);

  return (
    <>
      <MeaningSection verseKey={verseKey} commentary={commentary} />
      <Section label={t('commentary.context')} accessory={<AiLabel />} testID="commentary-context">
        <Card>
          <Paragraphs text={context} />
        </Card>
      </Section>
      <Section label={t('commentary.wisdom')} accessory={<AiLabel />} testID="commentary-wisdom">
        <Card tone="band">
          <Paragraphs text={practicalAdvice} />
        </Card>
      </Section>
      <QuotationSection kind="translation" quotations={quotations} />
      <QuotationSection kind="tafsir" quotations={quotations} />
      <RelatedVerseList verseKeys={commentary.relatedVerseKeys} />
      <Section label={t('commentary.sources')} testID="commentary-sources">
        <ListGroup>
          <Column gap="sm" style={styles.sources}>
            {sources.map((source) => (
              <AppText key={source.id} variant="small">
                {describeSource(source, t)}
              </AppText>
            ))}
          </Column>
          <Row justify="space-between" style={styles.disclaimer}>
            <AppText variant="caption" color="secondaryText">
              {t('commentary.unreviewed')}
            </AppText>
            <ReportButton
              text={[verseKey, meaning, context, practicalAdvice].join('\n\n')}
              source="commentary"
            />
          </Row>
        </ListGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  sources: { padding: spacing.lg + 2 },
  disclaimer: { padding: spacing.sm, paddingStart: spacing.lg + 2 },
});
