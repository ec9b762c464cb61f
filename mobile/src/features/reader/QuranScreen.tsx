import type { ReactElement } from 'react';

export function QuranScreen(): ReactElement | null {
  return null;
}
