import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Icon, Row } from '@/components';
import { createStyles, radius, SCREEN_MARGIN, spacing } from '@/theme';

/** It never scrolls away, so it is smaller than a `Notice` and scales less. */
export function AuthorityNotice(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.notice} testID="authority-notice">
      <Icon name="info" size={15} color="secondaryText" />
      <AppText variant="caption" size={12} color="secondaryText" maxFontSizeMultiplier={1.3}>
        {t('chat.authorityNotice')}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.option,
    backgroundColor: colors.band,
  },
}));
