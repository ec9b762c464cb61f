import type { ReactElement } from 'react';

import type { ControlVariant } from '@/components';

export function BookmarkButton(_props: {
  verseKey: string;
  variant?: ControlVariant;
}): ReactElement | null {
  return null;
}
