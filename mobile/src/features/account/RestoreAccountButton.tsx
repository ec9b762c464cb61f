import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components';

import { AppleSignInButton } from './AppleSignInButton';
import { BenefitList } from './BenefitList';
import { useIsAppleAvailable } from './useIsAppleAvailable';

/** Lets someone with an account skip onboarding on a new phone. */
export function RestoreAccountButton(): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!useIsAppleAvailable()) return null;

  return (
    <>
      <Button
        isCompact
        variant="plain"
        label={t('account.haveAccount')}
        onPress={() => setIsSheetVisible(true)}
        testID="restore-account"
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('account.sessionEnded.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <BenefitList benefits={['restore']} />
        <AppleSignInButton />
      </Sheet>
    </>
  );
}
