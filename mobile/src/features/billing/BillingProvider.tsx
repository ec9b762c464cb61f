import type { ReactNode } from 'react';

export function BillingProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
