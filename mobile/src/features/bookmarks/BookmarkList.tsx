import type { ReactElement } from 'react';

export function BookmarkList(_props: { header: ReactElement }): ReactElement | null {
  return null;
}
