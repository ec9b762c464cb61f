import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  Column,
  HeroCard,
  Icon,
  Row,
  Screen,
  ScreenHeader,
  StarBadge,
  type IconName,
} from '@/components';

const CLAUSE_ICONS = {
  phone: 'smartphone',
  server: 'server',
  worries: 'heart',
  account: 'refresh-cw',
  purchases: 'credit-card',
  usage: 'bar-chart-2',
  deletion: 'trash-2',
  guidance: 'sparkle',
  texts: 'book-open',
  subscription: 'credit-card',
  content: 'edit-3',
  service: 'info',
} as const satisfies Record<string, IconName>;

const PAGES = {
  privacy: {
    icon: 'shield',
    clauses: ['phone', 'server', 'worries', 'account', 'purchases', 'usage', 'deletion'],
  },
  terms: {
    icon: 'file-text',
    clauses: ['guidance', 'texts', 'subscription', 'content', 'service'],
  },
} as const;

function LegalScreen({ page }: { page: keyof typeof PAGES }): ReactElement {
  const { t } = useTranslation();
  const { icon, clauses } = PAGES[page];

  return (
    <Screen header={<ScreenHeader title={t(`legal.${page}.title`)} />} testID={`${page}-screen`}>
      <HeroCard style={styles.hero}>
        <StarBadge icon={icon} size={96} />
        <AppText variant="lead" align="center">
          {t(`legal.${page}.summary`)}
        </AppText>
      </HeroCard>
      <Column>
        {clauses.map((clause) => (
          <Card key={clause}>
            <Row gap="md">
              <Icon name={CLAUSE_ICONS[clause]} color="gold" />
              <AppText role="heading" variant="bodyStrong">
                {t(`legal.clauses.${clause}.title`)}
              </AppText>
            </Row>
            <AppText color="secondaryText">{t(`legal.clauses.${clause}.text`)}</AppText>
          </Card>
        ))}
      </Column>
    </Screen>
  );
}

export function PrivacyScreen(): ReactElement {
  return <LegalScreen page="privacy" />;
}

export function TermsScreen(): ReactElement {
  return <LegalScreen page="terms" />;
}

const styles = StyleSheet.create({ hero: { alignItems: 'center' } });
