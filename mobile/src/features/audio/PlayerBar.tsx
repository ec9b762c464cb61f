import type { ReactElement } from 'react';

export function PlayerBar(): ReactElement | null {
  return null;
}
