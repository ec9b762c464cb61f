import type { ComponentType, ReactNode } from 'react';

export interface DirectionRootProps {
  direction: 'ltr' | 'rtl';
  children: ReactNode;
}

/** Fills its parent and lays its children out in `direction`. */
export type DirectionRoot = ComponentType<DirectionRootProps>;
