import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Button, ConfirmDialog, Row, useShowToast } from '@/components';
import { useRecordSignal } from '@/features/activity';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { useServices } from '@/services';
import { playSuccessHaptic, spacing } from '@/theme';

import type { ImageContent } from './image/VerseImage';
import { SavedImagesSheet } from './SavedImagesSheet';

interface ExportActionsProps {
  content: ImageContent;
  renderImage(content: ImageContent): Promise<string>;
  onSelectImage(imageIndex: number): void;
}

export function ExportActions({
  content,
  renderImage,
  ...props
}: ExportActionsProps): ReactElement {
  const { t } = useTranslation();
  const { fileSharing, photoLibrary } = useServices();
  const showToast = useShowToast();
  const recordSignal = useRecordSignal();
  const reportSaveFailure = useReportSaveFailure();
  const { draft, images, imageIndex } = content;
  const hasSeveralImages = images.length > 1;
  const reportFailure = (): void => showToast({ message: t('share.failed') });

  // The share sheet takes one file, so several images are shared one after another.
  const sharing = useMutation({
    mutationFn: async () => fileSharing.shareFile(await renderImage(content), 'image/png'),
    onError: reportFailure,
    onSuccess() {
      if (imageIndex + 1 < images.length) props.onSelectImage(imageIndex + 1);
      recordSignal({ verseKey: draft.verseKey, signalType: 'share' }).catch(reportSaveFailure);
    },
  });

  const saving = useMutation({
    async mutationFn(): Promise<string[] | 'denied'> {
      if (!(await photoLibrary.requestWritePermission())) return 'denied';
      const uris: string[] = [];
      for (const index of images.keys())
        uris.push(await renderImage({ ...content, imageIndex: index }));
      for (const uri of uris) await photoLibrary.saveImage(uri);
      playSuccessHaptic();
      return uris;
    },
    onError: reportFailure,
  });

  function openSettings(): void {
    saving.reset();
    void Linking.openSettings();
  }

  return (
    <Row wrap align="stretch">
      <Button
        variant="secondary"
        icon="download"
        label={t(hasSeveralImages ? 'share.saveAll' : 'common.save')}
        isLoading={saving.isPending}
        isDisabled={sharing.isPending}
        onPress={saving.mutate}
        style={styles.button}
        testID="save-image"
      />
      <Button
        icon="share"
        label={
          hasSeveralImages ? t('share.shareImage', { current: imageIndex + 1 }) : t('share.share')
        }
        isLoading={sharing.isPending}
        isDisabled={saving.isPending}
        onPress={sharing.mutate}
        style={styles.button}
        testID="share-image"
      />
      {Array.isArray(saving.data) && (
        <SavedImagesSheet uris={saving.data} aspect={draft.aspect} onClose={saving.reset} />
      )}
      <ConfirmDialog
        isVisible={saving.data === 'denied'}
        title={t('share.permissionTitle')}
        message={t('share.permissionMessage')}
        confirmLabel={t('common.openSystemSettings')}
        onConfirm={openSettings}
        onCancel={saving.reset}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.md } });
