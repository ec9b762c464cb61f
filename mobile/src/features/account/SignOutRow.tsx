import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListRow } from '@/components';

import { useSignOut } from './mutations';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();

  return (
    <>
      <ListRow
        icon="log-out"
        label={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
        testID="sign-out"
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        isLoading={signOut.isPending}
        error={signOut.isError ? t('errors.saveFailed') : undefined}
        onConfirm={signOut.mutate}
        onCancel={() => setIsConfirming(signOut.isPending)}
      />
    </>
  );
}
