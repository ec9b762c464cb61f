import type { ReactElement } from 'react';

export function QuotaHint(): ReactElement | null {
  return null;
}
