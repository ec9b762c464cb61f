import type { ReactElement } from 'react';

export function OnboardingScreen(): ReactElement | null {
  return null;
}
