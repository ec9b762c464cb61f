import type { ReactElement } from 'react';

export function SubscriptionSection(): ReactElement | null {
  return null;
}
