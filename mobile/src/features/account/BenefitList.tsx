import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Column, Icon, Row, type IconName } from '@/components';
import { createStyles, MIN_TARGET_SIZE, radius } from '@/theme';

const BENEFIT_ICONS = {
  devices: 'refresh-cw',
  restore: 'flame',
  private: 'lock',
  onPhone: 'smartphone',
  noAccount: 'feather',
} as const satisfies Record<string, IconName>;

export type Benefit = keyof typeof BENEFIT_ICONS;

export function BenefitList({ benefits }: { benefits: Benefit[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Column gap="lg">
      {benefits.map((benefit) => (
        <Row key={benefit} gap="lg">
          <View style={styles.icon}>
            <Icon name={BENEFIT_ICONS[benefit]} color="gold" />
          </View>
          <Column gap="none" fill>
            <AppText variant="bodyStrong">{t(`account.benefits.${benefit}.title`)}</AppText>
            <AppText variant="small" color="secondaryText">
              {t(`account.benefits.${benefit}.text`)}
            </AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  icon: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.band,
  },
}));
