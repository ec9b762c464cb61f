import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { useRecordActivity } from '@/features/activity';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { useLanguage } from '@/i18n';
import { toLocalDate } from '@/lib/localDate';
import { useServices, type Services } from '@/services';
import { useRecordStore, type RecordStore } from '@/storage';

import { AudioContextProvider, type Audio } from './audioContext';
import { RecitationCache } from './cache/RecitationCache';
import { SurahDownloader } from './cache/SurahDownloader';
import { createListeningCounter } from './playback/listeningTime';
import { PlaybackController } from './playback/PlaybackController';
import { useSpeed } from './playback/speed';

function createAudio({ audioPlayer, audioStore }: Services, store: RecordStore): Audio {
  const cache = new RecitationCache(audioStore, store);
  return {
    cache,
    downloader: new SurahDownloader(cache, store),
    playback: new PlaybackController(audioPlayer, cache),
  };
}

/** Hosts the one player. Playback and downloads stop when the user signs out. */
export function AudioProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const store = useRecordStore();
  const speed = useSpeed();
  const language = useLanguage().code;
  const recordActivity = useRecordActivity();
  const reportSaveFailure = useReportSaveFailure();
  const audio = useMemo(() => createAudio(services, store), [services, store]);
  const countListening = useMemo(
    () => createListeningCounter(store, () => recordActivity('listen')),
    [store, recordActivity],
  );

  useEffect(() => audio.playback.connect(), [audio]);
  useEffect(() => () => audio.downloader.cancelDownloads(), [audio]);
  useEffect(() => {
    audio.playback.setOptions({
      speed,
      language,
      onListen: (seconds) =>
        countListening(seconds, toLocalDate(services.clock.getNow())).catch(reportSaveFailure),
    });
  });

  return <AudioContextProvider value={audio}>{children}</AudioContextProvider>;
}
