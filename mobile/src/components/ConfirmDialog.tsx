import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Why the last confirmation failed. */
  error?: string;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      isVisible={props.isVisible}
      title={props.title}
      message={props.message}
      banner={props.error && <Notice isError message={props.error} />}
      onClose={props.onCancel}
    >
      <Button
        variant={props.isDestructive ? 'danger' : 'primary'}
        label={props.confirmLabel}
        isLoading={props.isLoading}
        onPress={props.onConfirm}
        testID="confirm"
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={props.onCancel}
        testID="cancel"
      />
    </Dialog>
  );
}
