import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, BrandMark, Button, HeroCard, Notice, Screen } from '@/components';
import { LegalLinks } from '@/features/privacy';
import { useSession } from '@/features/session';
import { spacing } from '@/theme';

import { AppleSignInButton } from './AppleSignInButton';
import { BenefitList, type Benefit } from './BenefitList';
import { useContinueAsGuest, useIsSigningIn } from './mutations';
import { useIsAppleAvailable } from './useIsAppleAvailable';

const ACCOUNT_BENEFITS: Benefit[] = ['devices', 'restore', 'private'];
const GUEST_BENEFITS: Benefit[] = ['noAccount', 'onPhone', 'private'];

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const isAppleAvailable = useIsAppleAvailable();
  const continueAsGuest = useContinueAsGuest();
  const isSigningIn = useIsSigningIn();
  // The session names an account here only after a 401.
  const hasSessionEnded = useSession().authProvider === 'apple';
  const introduction = isAppleAvailable === false ? 'guestOnly' : 'welcome';
  const variant = hasSessionEnded ? 'sessionEnded' : introduction;

  return (
    <Screen
      footer={
        <>
          {isAppleAvailable && <AppleSignInButton />}
          {continueAsGuest.isError && <Notice isError message={t('errors.saveFailed')} />}
          <Button
            variant={isAppleAvailable === false ? 'primary' : 'secondary'}
            label={t('account.continueAsGuest')}
            isDisabled={isSigningIn}
            onPress={continueAsGuest.mutate}
            testID="continue-as-guest"
          />
        </>
      }
      testID="sign-in-screen"
    >
      <HeroCard style={styles.hero}>
        <BrandMark size={84} />
        <AppText role="heading" variant="title" align="center">
          {t(`account.${variant}.title`)}
        </AppText>
        <AppText align="center">{t(`account.${variant}.message`)}</AppText>
      </HeroCard>
      <BenefitList benefits={isAppleAvailable === false ? GUEST_BENEFITS : ACCOUNT_BENEFITS} />
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
  },
});
