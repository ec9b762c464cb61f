import type { ReactElement } from 'react';

export function RecitationPrefetcher(_props: { verseKeys: string[] }): ReactElement | null {
  return null;
}
