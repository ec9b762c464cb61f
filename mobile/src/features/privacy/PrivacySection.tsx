import type { ReactElement } from 'react';

export function PrivacySection(): ReactElement | null {
  return null;
}
