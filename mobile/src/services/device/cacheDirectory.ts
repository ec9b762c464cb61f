import { Directory, Paths } from 'expo-file-system';

/** Creates the directory when it is absent: the system may purge the cache at any time. */
export function openCacheDirectory(name: 'audio' | 'temporary'): Directory {
  const directory = new Directory(Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}
