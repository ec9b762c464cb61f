import { useState, type ReactElement, type ReactNode } from 'react';

import { createRequiredContext } from '@/lib/createRequiredContext';

import { InterruptedCalls } from './InterruptedCalls';
import { useUnfinishedTransactions } from './useUnfinishedTransactions';

const [CallsProvider, useInterruptedCalls] = createRequiredContext<InterruptedCalls>('billing');
export { useInterruptedCalls };

export function BillingProvider({ children }: { children: ReactNode }): ReactElement {
  const [interruptedCalls] = useState(() => new InterruptedCalls());
  useUnfinishedTransactions();
  return <CallsProvider value={interruptedCalls}>{children}</CallsProvider>;
}
