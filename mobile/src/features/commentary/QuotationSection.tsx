import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CommentarySource, Quotation } from '@/api/generated';
import { AppText, Column, ListGroup, Section } from '@/components';
import { spacing } from '@/theme';

import { describeSource } from './describeSource';

interface QuotationSectionProps {
  kind: CommentarySource['kind'];
  quotations: Quotation[];
}

/** Scholars' own words of one kind, each with its credit. */
export function QuotationSection({ kind, quotations }: QuotationSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const items = quotations.filter(({ source }) => source.kind === kind);
  if (items.length === 0) return null;

  return (
    <Section label={t(`commentary.quotations.${kind}`)} testID={`quotations-${kind}`}>
      <ListGroup>
        {items.map(({ source, text }) => (
          <Column key={source.id} gap="xs" style={{ padding: spacing.lg + 2 }}>
            <AppText selectable language={source.language}>
              {text}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {describeSource(source, t)}
            </AppText>
          </Column>
        ))}
      </ListGroup>
    </Section>
  );
}
