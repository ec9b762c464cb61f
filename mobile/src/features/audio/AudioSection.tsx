import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListGroup, ListRow, Section } from '@/components';
import { useServices } from '@/services';
import { useRecordStore } from '@/storage';

import { AUDIO_QUERY_KEY, useAudio } from './audioContext';
import { downloadCollection } from './cache/downloads';

/** Rounds up to one decimal, so that a small file does not read as nothing. */
const toMegabytes = (byteCount: number): number => Math.ceil(byteCount / 100_000) / 10;

export function AudioSection(): ReactElement {
  const { t } = useTranslation();
  const { audioStore } = useServices();
  const { downloader, playback } = useAudio();
  const store = useRecordStore();
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);

  const { data: byteCount } = useQuery({
    queryKey: [...AUDIO_QUERY_KEY, 'byteCount'],
    queryFn: async () =>
      (await audioStore.listFiles()).reduce((sum, file) => sum + file.byteCount, 0),
  });
  const clearing = useMutation({
    async mutationFn() {
      playback.stop();
      downloader.cancelDownloads();
      await audioStore.clearFiles();
      const ids = await store.listIds(downloadCollection);
      await Promise.all(ids.map((id) => store.deleteRecord(downloadCollection, id)));
    },
    onSuccess: () => setIsConfirming(false),
    onSettled: () => queryClient.invalidateQueries({ queryKey: AUDIO_QUERY_KEY }),
  });

  return (
    <Section label={t('audio.title')} testID="audio-section">
      <ListGroup>
        <ListRow icon="mic" label={t('audio.reciterLabel')} description={t('audio.reciter')} />
        <ListRow
          icon="download"
          label={t('audio.storedAudio')}
          description={t('audio.storedAudioHint')}
          value={t('audio.megabytes', { size: toMegabytes(byteCount ?? 0) })}
          testID="stored-audio"
        />
        {Boolean(byteCount) && (
          <ListRow
            isDestructive
            icon="trash-2"
            label={t('audio.clear')}
            onPress={() => setIsConfirming(true)}
            testID="clear-audio"
          />
        )}
      </ListGroup>
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('audio.clear')}
        message={t('audio.clearMessage')}
        confirmLabel={t('audio.remove')}
        isLoading={clearing.isPending}
        error={clearing.isError ? t('errors.unknown') : undefined}
        onConfirm={clearing.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </Section>
  );
}
