import type { ReactElement } from 'react';

export function AudioSection(): ReactElement | null {
  return null;
}
