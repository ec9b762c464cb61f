import type { ReactElement } from 'react';

export function CrisisNotice(_props: { text: string }): ReactElement | null {
  return null;
}
