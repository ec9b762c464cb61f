import type { VerseKey } from '@/quran';
import type { AudioStore } from '@/services/audioStore';
import type { RecordStore } from '@/storage';

import { loadDownloadedVerseKeys } from './downloads';
import { selectEvictedFiles } from './eviction';
import { fetchRecitation } from './fetchRecitation';
import { buildFileName } from './fileNames';

export const MAX_CACHE_BYTE_COUNT = 200_000_000;
// Listing the directory is slow, so eviction runs at the first write and after this many bytes.
const EVICTION_INTERVAL_BYTE_COUNT = 10_000_000;

export interface RecitationFile {
  uri: string;
  isTestAudio: boolean;
}

export class FileWriteError extends Error {}

/** The verses on the phone. The player is given only these files, never a network address. */
export class RecitationCache {
  private readonly pendingFiles = new Map<VerseKey, Promise<RecitationFile>>();
  private byteCountSinceEviction = Infinity;
  /** Changes when downloads in flight must be discarded. */
  private generation = 0;

  constructor(
    private readonly audioStore: AudioStore,
    private readonly recordStore: RecordStore,
  ) {}

  async findFile(verseKey: VerseKey): Promise<RecitationFile | null> {
    for (const isTestAudio of [false, true]) {
      const uri = await this.audioStore.findFileUri(buildFileName(verseKey, isTestAudio));
      if (uri) return { uri, isTestAudio };
    }
    return null;
  }

  /** Downloads the file when it is absent. Simultaneous calls share one download. */
  getFile(verseKey: VerseKey): Promise<RecitationFile> {
    const pendingFile =
      this.pendingFiles.get(verseKey) ??
      this.findFile(verseKey)
        .then((file) => file ?? this.downloadFile(verseKey))
        .finally(() => this.pendingFiles.delete(verseKey));
    this.pendingFiles.set(verseKey, pendingFile);
    return pendingFile;
  }

  /** Never rejects: a file that fails here is requested again, and reported, when it is played. */
  async prefetchFiles(verseKeys: VerseKey[]): Promise<void> {
    await Promise.allSettled(verseKeys.map((verseKey) => this.getFile(verseKey)));
  }

  async deleteFiles(verseKeys: VerseKey[]): Promise<void> {
    const names = verseKeys.flatMap((key) => [buildFileName(key, false), buildFileName(key, true)]);
    await Promise.all(names.map((name) => this.audioStore.deleteFile(name)));
  }

  /** Keeps downloads in flight from writing to a directory that has just been cleared. */
  discardPendingDownloads(): void {
    this.generation++;
  }

  private async downloadFile(verseKey: VerseKey): Promise<RecitationFile> {
    const generation = this.generation;
    const { bytes, isTestAudio } = await fetchRecitation(verseKey);
    if (generation !== this.generation) {
      throw new Error(`The download of verse ${verseKey} was discarded.`);
    }
    const fileName = buildFileName(verseKey, isTestAudio);
    const uri = await this.audioStore.writeFile(fileName, bytes).catch((cause: unknown) => {
      throw new FileWriteError(`The file ${fileName} could not be written.`, { cause });
    });
    this.byteCountSinceEviction += bytes.length;
    if (this.byteCountSinceEviction >= EVICTION_INTERVAL_BYTE_COUNT) await this.evictFiles();
    return { uri, isTestAudio };
  }

  private async evictFiles(): Promise<void> {
    this.byteCountSinceEviction = 0;
    const evictedFiles = selectEvictedFiles(
      await this.audioStore.listFiles(),
      await loadDownloadedVerseKeys(this.recordStore),
      MAX_CACHE_BYTE_COUNT - EVICTION_INTERVAL_BYTE_COUNT,
    );
    await Promise.all(evictedFiles.map(({ name }) => this.audioStore.deleteFile(name)));
  }
}
