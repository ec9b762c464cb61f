import type { ReactElement } from 'react';

export function ReportButton(_props: {
  text: string;
  source: 'daily' | 'commentary' | 'chat';
}): ReactElement | null {
  return null;
}
