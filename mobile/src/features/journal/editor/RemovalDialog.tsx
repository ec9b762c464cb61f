import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components';
import { useRecordStore } from '@/storage';

import { draftCollection, journalCollection } from '../entry';

/** `discard` removes only the draft, and `delete` also the saved entry. */
export type Removal = 'discard' | 'delete';

interface RemovalDialogProps {
  entryId: string;
  removal: Removal;
  onRemoved(): void;
  onCancel(): void;
}

export function RemovalDialog({ entryId, removal, ...props }: RemovalDialogProps): ReactElement {
  const { t } = useTranslation();
  const store = useRecordStore();
  const remove = useMutation({
    async mutationFn() {
      if (removal === 'delete') await store.deleteRecord(journalCollection, entryId);
      await store.deleteRecord(draftCollection, entryId);
    },
    onSuccess: props.onRemoved,
  });

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t(`journal.${removal}.title`)}
      message={t(`journal.${removal}.message`)}
      confirmLabel={t(`journal.${removal}.action`)}
      isLoading={remove.isPending}
      error={remove.isError ? t('errors.saveFailed') : undefined}
      onConfirm={remove.mutate}
      onCancel={props.onCancel}
    />
  );
}
