import type { ReactElement } from 'react';

export function ChallengeSummary(): ReactElement | null {
  return null;
}
