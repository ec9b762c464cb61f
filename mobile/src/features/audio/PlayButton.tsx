import type { ReactElement } from 'react';

import type { ControlVariant } from '@/components';

export function PlayButton(_props: {
  verseKey: string;
  variant?: ControlVariant;
  hasLabel?: boolean;
}): ReactElement | null {
  return null;
}
