import type { ReactElement } from 'react';

export function AskAboutVerseButton(_props: { verseKey: string }): ReactElement | null {
  return null;
}
