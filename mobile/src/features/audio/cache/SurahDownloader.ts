import type { RecordStore } from '@/storage';

import { downloadCollection, listRecitedVerseKeys, loadDownloadedVerseKeys } from './downloads';
import type { RecitationCache } from './RecitationCache';

const PARALLEL_DOWNLOAD_COUNT = 3;

/** Downloads whole surahs. A download continues after its screen has closed. */
export class SurahDownloader {
  /** The count of finished files of each running download, by surah number. */
  private readonly runningDownloads = new Map<number, { fileCount: number }>();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly cache: RecitationCache,
    private readonly store: RecordStore,
  ) {}

  /** Returns the unsubscribe function. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns undefined when no download of the surah is running. */
  getFinishedFileCount(surahNumber: number): number | undefined {
    return this.runningDownloads.get(surahNumber)?.fileCount;
  }

  /** Checks the files too, since the system may have purged some. */
  async isDownloaded(surahNumber: number): Promise<boolean> {
    if (!(await this.store.getRecord(downloadCollection, String(surahNumber)))) return false;
    const verseKeys = listRecitedVerseKeys(surahNumber);
    return (await Promise.all(verseKeys.map((key) => this.cache.findFile(key)))).every(Boolean);
  }

  /** Keeps the finished files after a failure, so the next call fetches only the rest. */
  async downloadSurah(surahNumber: number): Promise<void> {
    const download = { fileCount: 0 };
    const isRunning = (): boolean => this.runningDownloads.get(surahNumber) === download;
    const verseKeys = listRecitedVerseKeys(surahNumber);
    this.runningDownloads.set(surahNumber, download);
    this.notifyListeners();
    try {
      await this.store.putRecord(downloadCollection, String(surahNumber), { surahNumber });
      while (isRunning() && verseKeys.length > 0) {
        const batch = verseKeys.splice(0, PARALLEL_DOWNLOAD_COUNT);
        await Promise.all(batch.map((verseKey) => this.cache.getFile(verseKey)));
        download.fileCount += batch.length;
        this.notifyListeners();
      }
    } catch (error) {
      if (isRunning()) throw error;
    } finally {
      if (isRunning()) this.runningDownloads.delete(surahNumber);
      this.notifyListeners();
    }
  }

  /** Also cancels the surah's running download. */
  async removeDownload(surahNumber: number): Promise<void> {
    this.runningDownloads.delete(surahNumber);
    this.notifyListeners();
    await this.store.deleteRecord(downloadCollection, String(surahNumber));
    const keptKeys = await loadDownloadedVerseKeys(this.store);
    await this.cache.deleteFiles(
      listRecitedVerseKeys(surahNumber).filter((verseKey) => !keptKeys.has(verseKey)),
    );
  }

  cancelDownloads(): void {
    this.runningDownloads.clear();
    this.cache.discardPendingDownloads();
    this.notifyListeners();
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }
}
