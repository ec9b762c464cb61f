import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Column, Row, Tag, Touchable } from '@/components';
import type { Plan } from '@/services/billing';
import { createStyles, playSelectionHaptic, radius, spacing } from '@/theme';

export const PLAN_CARD_HEIGHT = 74;

interface PlanCardProps {
  plan: Plan;
  savingPercent: number | null;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanCard({
  plan,
  savingPercent,
  isSelected,
  onSelect,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectPlan(): void {
    playSelectionHaptic();
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={selectPlan}
      style={[styles.card, isSelected && styles.selected]}
      testID={`plan-${plan.period}`}
    >
      <Column gap="none" fill>
        <Row wrap style={{ rowGap: 0 }}>
          <AppText variant="heading" size={17}>
            {t(`billing.plans.${plan.period}.name`)}
          </AppText>
          {savingPercent && (
            <Tag background="highlight" label={t('billing.saving', { percent: savingPercent })} />
          )}
        </Row>
        <AppText variant="caption" color="secondaryText">
          {t(`billing.plans.${plan.period}.billing`)}
        </AppText>
      </Column>
      <AppText
        variant="heading"
        size={20}
        language="en"
        maxFontSizeMultiplier={1.4}
        style={styles.price}
      >
        {plan.localizedPrice}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: PLAN_CARD_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  price: { maxWidth: '50%' },
}));
