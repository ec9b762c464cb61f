import type { ReactNode } from 'react';

export function AudioProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
