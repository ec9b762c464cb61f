import type { ReactElement } from 'react';

export function LanguageScreen(): ReactElement | null {
  return null;
}
