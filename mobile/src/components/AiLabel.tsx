import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './layout';

/** Accompanies all generated text, so that it cannot pass as Quran or as a scholar's words. */
export function AiLabel(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      <Icon name="sparkle" size={12} color="gold" />
      <AppText variant="caption" color="secondaryText">
        {t('common.aiWritten')}
      </AppText>
    </Row>
  );
}
