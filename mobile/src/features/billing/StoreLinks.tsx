import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton, Row } from '@/components';
import { LegalLinks } from '@/features/privacy';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services';

import { restorePurchases } from './purchases';
import type { StoreAction } from './useStoreAction';

/** The links that the stores require on a paywall. */
export function StoreLinks({ storeAction }: { storeAction: StoreAction }): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isOnline = useIsOnline();

  return (
    <Row wrap gap="none" justify="center">
      {billing && (
        <LinkButton
          label={t('billing.restore')}
          isDisabled={storeAction.isRunning || !isOnline}
          onPress={() => storeAction.run(() => restorePurchases(billing))}
          testID="restore"
        />
      )}
      <LegalLinks />
    </Row>
  );
}
