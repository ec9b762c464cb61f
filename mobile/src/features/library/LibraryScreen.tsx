import type { ReactElement } from 'react';

export function LibraryScreen(): ReactElement | null {
  return null;
}
