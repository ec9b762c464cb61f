import type { ReactElement } from 'react';

export function PaywallScreen(): ReactElement | null {
  return null;
}
