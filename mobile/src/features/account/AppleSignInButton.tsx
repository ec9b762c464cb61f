import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, describeError } from '@/api/errors';
import { Button, Column, Notice } from '@/components';
import { useServices } from '@/services';

import { useSignInWithApple } from './mutations';

/** Apple's button with its progress and failure states. Render it only where Apple is available. */
export function AppleSignInButton(): ReactElement {
  const { t } = useTranslation();
  const { appleSignIn } = useServices();
  const { mutate, isPending, error } = useSignInWithApple();
  const signIn = (): void => mutate();

  return (
    <Column gap="sm">
      {error && (
        <Notice
          isError
          message={error instanceof ApiError ? describeError(error, t) : t('account.signInFailed')}
          testID="sign-in-error"
        />
      )}
      {isPending ? (
        <Button isLoading label={t('account.signingIn')} onPress={signIn} testID="signing-in" />
      ) : (
        <appleSignIn.Button onPress={signIn} testID="sign-in-with-apple" />
      )}
    </Column>
  );
}
