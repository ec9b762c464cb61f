import { AppText, Touchable } from '@/components';
import type { AppleButtonProps, AppleSignIn } from '@/services/appleSignIn';
import { radius, spacing, useTheme } from '@/theme';
import FontAwesome from '@expo/vector-icons/FontAwesome';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getSwitches, setSwitches, subscribeToSwitches, waitForSwitchChange } from '../switches';

function StandInButton({ onPress, testID }: AppleButtonProps): ReactElement {
  const { t } = useTranslation();
  const [backgroundColor, color] =
    useTheme().scheme === 'dark' ? ['#FFF', '#000'] : ['#000', '#FFF'];

  return (
    <Touchable
      role="button"
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
      testID={testID}
    >
      <FontAwesome aria-hidden name="apple" size={20} color={color} />
      <AppText variant="bodyStrong" align="center" style={{ color }}>
        {t('account.continueWithApple')}
      </AppText>
    </Touchable>
  );
}

/** The test login. The development server accepts its token. */
export const appleSignInStandIn: AppleSignIn = {
  Button: StandInButton,
  isAvailable: async () => getSwitches().appleOutcome !== 'unavailable',
  async requestCredential() {
    if (getSwitches().appleOutcome === 'pending') await waitForSwitchChange();
    const { appleOutcome, appleUser, isAppleCredentialRevoked } = getSwitches();
    if (appleOutcome === 'cancelled') return null;
    if (appleOutcome === 'failure') throw new Error('The appleOutcome switch is "failure".');
    if (isAppleCredentialRevoked) await setSwitches({ isAppleCredentialRevoked: false });
    return {
      appleUserId: appleUser ?? 'any',
      identityToken: appleUser ? `dev:${appleUser}` : 'any',
      authorizationCode: 'any',
      nonce: Math.random().toString(36),
    };
  },
  isCredentialRevoked: async () => getSwitches().isAppleCredentialRevoked,
  subscribeToRevocations: subscribeToSwitches,
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 54,
    paddingHorizontal: spacing.xxl,
    borderRadius: radius.round,
  },
});
