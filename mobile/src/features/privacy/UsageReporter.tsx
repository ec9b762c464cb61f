import type { ReactElement } from 'react';

export function UsageReporter(): ReactElement | null {
  return null;
}
