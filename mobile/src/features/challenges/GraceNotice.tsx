import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';

export function GraceNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice icon="sunrise" message={t('challenges.graceMessage')} testID="grace-notice" />;
}
