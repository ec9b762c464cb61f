import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, radius, useTheme } from '@/theme';

import { CONTROL_COLORS, type ControlVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: ControlVariant;
  isDisabled?: boolean;
  isLoading?: boolean;
  testID?: string;
}

export function IconButton({ variant = 'secondary', ...props }: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = CONTROL_COLORS[variant];

  return (
    <Touchable
      role="button"
      aria-label={props.label}
      aria-busy={props.isLoading}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      testID={props.testID}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      {props.isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon name={props.icon} color={foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
