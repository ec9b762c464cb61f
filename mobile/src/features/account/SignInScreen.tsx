import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '@/components';
import { useSessionManager } from '@/features/session';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();

  return (
    <Screen testID="sign-in-screen">
      <Button
        label={t('common.continue')}
        onPress={() => void sessionManager.continueAsGuest()}
        testID="continue-as-guest"
      />
    </Screen>
  );
}
