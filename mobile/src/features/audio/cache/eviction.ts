import type { VerseKey } from '@/quran';
import type { StoredFile } from '@/services/audioStore';

import { parseFileName } from './fileNames';

/** Returns the oldest files that exceed `maxByteCount`. Files of `keptVerseKeys` do not count. */
export function selectEvictedFiles(
  files: StoredFile[],
  keptVerseKeys: ReadonlySet<VerseKey>,
  maxByteCount: number,
): StoredFile[] {
  let byteCount = 0;
  return files
    .filter(({ name }) => !keptVerseKeys.has(parseFileName(name)))
    .sort((first, second) => second.writtenAtMs - first.writtenAtMs)
    .filter((file) => {
      byteCount += file.byteCount;
      return byteCount > maxByteCount;
    });
}
