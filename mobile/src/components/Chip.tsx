import type { ReactElement } from 'react';

import { playSelectionHaptic } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  testID?: string;
}

/** A suggestion or shortcut, laid out in a wrapping row. */
export function Chip({ onPress, ...props }: ChipProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return <Button variant="secondary" isCompact onPress={handlePress} {...props} />;
}
