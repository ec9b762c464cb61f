import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '@/theme';

import { AppText } from './AppText';
import { ButtonBase, CONTROL_COLORS, type ControlProps } from './ButtonBase';

interface ButtonProps extends ControlProps {
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ variant = 'primary', isCompact, ...props }: ButtonProps): ReactElement {
  return (
    <ButtonBase
      {...props}
      variant={variant}
      iconSize={18}
      isDisabled={props.isDisabled || props.isLoading}
      style={[styles.button, isCompact && styles.compact, props.style]}
    >
      <AppText
        variant={isCompact ? 'smallStrong' : 'bodyStrong'}
        color={CONTROL_COLORS[variant].foreground}
        align="center"
      >
        {props.label}
      </AppText>
    </ButtonBase>
  );
}

const styles = StyleSheet.create({
  button: {
    gap: spacing.sm,
    minHeight: 54,
    maxWidth: '100%',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
  },
  compact: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
