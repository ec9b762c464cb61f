import type { LaunchOptions } from './AppDriver';

export function buildBookmarkRecords(verseKeys: string[]): LaunchOptions['records'] {
  const createdAt = '2027-01-01T00:00:00.000Z';
  return {
    bookmarks: Object.fromEntries(verseKeys.map((verseKey) => [verseKey, { verseKey, createdAt }])),
  };
}
