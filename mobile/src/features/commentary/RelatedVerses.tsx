import type { ReactElement } from 'react';

export function RelatedVerses(_props: { verseKey: string }): ReactElement | null {
  return null;
}
