import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/errors';
import { ConfirmDialog, ListRow } from '@/components';

import { useDeleteAccount } from './mutations';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, reset, isPending, error } = useDeleteAccount();

  function closeDialog(): void {
    // A request that was sent cannot be taken back.
    if (isPending) return;
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <ListRow
        isDestructive
        icon="trash-2"
        label={t('account.delete.action')}
        onPress={() => setIsConfirming(true)}
        testID="delete-account"
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('account.delete.title')}
        message={`${t('account.delete.message')}\n\n${t('account.delete.subscription')}`}
        confirmLabel={t('account.delete.action')}
        isLoading={isPending}
        error={error ? `${t('account.delete.failed')} ${describeError(error, t)}` : undefined}
        onConfirm={mutate}
        onCancel={closeDialog}
      />
    </>
  );
}
