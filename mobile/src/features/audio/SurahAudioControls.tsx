import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Column,
  ConfirmDialog,
  ProgressBar,
  Row,
  useShowToast,
  type IconName,
} from '@/components';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { getSurah } from '@/quran';

import { AUDIO_QUERY_KEY, useAudio } from './audioContext';
import { describeAudioError } from './describeAudioError';
import { PlayButton } from './PlayButton';

function DownloadProgress(props: { surahNumber: number; fileCount: number }): ReactElement {
  const { t } = useTranslation();
  const total = getSurah(props.surahNumber).verseCount;
  // The basmala is one file more than the surah has verses.
  const current = Math.min(props.fileCount, total);
  const label = t('audio.downloading', { current, total });

  return (
    <Column gap="xs" testID="download-progress">
      <ProgressBar progress={current / total} label={label} />
      <AppText variant="caption" color="secondaryText" align="center">
        {label}
      </AppText>
    </Column>
  );
}

/** Plays a surah from its start, and downloads or removes it. For a hero card. */
export function SurahAudioControls({ surahNumber }: { surahNumber: number }): ReactElement {
  const { t } = useTranslation();
  const { downloader } = useAudio();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const reportSaveFailure = useReportSaveFailure();
  const [isConfirming, setIsConfirming] = useState(false);
  const fileCount = useSyncExternalStore(downloader.subscribe, () =>
    downloader.getFinishedFileCount(surahNumber),
  );
  const { data: isDownloaded } = useQuery({
    queryKey: [...AUDIO_QUERY_KEY, 'isDownloaded', surahNumber],
    queryFn: () => downloader.isDownloaded(surahNumber),
  });

  const refreshStatus = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: AUDIO_QUERY_KEY });
  const download = useMutation({
    mutationFn: () => downloader.downloadSurah(surahNumber),
    onError: (error) => showToast({ message: describeAudioError(error, t) }),
    onSettled: refreshStatus,
  });
  const removal = useMutation({
    mutationFn: () => downloader.removeDownload(surahNumber),
    onMutate: () => setIsConfirming(false),
    onError: reportSaveFailure,
    onSettled: refreshStatus,
  });

  function getDownloadAction(): { icon: IconName; label: string; onPress(): void } {
    if (fileCount !== undefined) {
      return { icon: 'x', label: t('common.cancel'), onPress: removal.mutate };
    }
    return isDownloaded
      ? { icon: 'check', label: t('audio.downloaded'), onPress: () => setIsConfirming(true) }
      : { icon: 'download', label: t('audio.download'), onPress: download.mutate };
  }

  return (
    <Column>
      <Row wrap justify="center">
        <PlayButton hasLabel isContinuous variant="primary" verseKey={`${surahNumber}:1`} />
        <Button isCompact variant="onHero" testID="download-surah" {...getDownloadAction()} />
      </Row>
      {fileCount !== undefined && (
        <DownloadProgress surahNumber={surahNumber} fileCount={fileCount} />
      )}
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('audio.removeDownloadTitle')}
        message={t('audio.removeDownloadMessage')}
        confirmLabel={t('audio.remove')}
        onConfirm={removal.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </Column>
  );
}
