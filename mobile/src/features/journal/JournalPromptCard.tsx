import type { ReactElement } from 'react';

export function JournalPromptCard(_props: {
  date: string;
  promptText: string;
  verseKey: string;
}): ReactElement | null {
  return null;
}
