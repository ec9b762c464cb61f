import type { ReactElement } from 'react';

export function ExportRow(): ReactElement | null {
  return null;
}
