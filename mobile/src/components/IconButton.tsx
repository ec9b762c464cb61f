import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme';

import { ButtonBase, type ControlProps } from './ButtonBase';
import type { IconName } from './Icon';

interface IconButtonProps extends ControlProps {
  icon: IconName;
}

/** Unlike `Button`, it stays enabled while `isLoading`, so that a press can cancel. */
export function IconButton({ variant = 'secondary', ...props }: IconButtonProps): ReactElement {
  return <ButtonBase {...props} variant={variant} style={styles.button} />;
}

const styles = StyleSheet.create({ button: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE } });
