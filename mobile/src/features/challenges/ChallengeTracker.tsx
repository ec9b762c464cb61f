import type { ReactElement } from 'react';

export function ChallengeTracker(): ReactElement | null {
  return null;
}
