import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing, useTheme, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const CONTROL_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'band', foreground: 'text' },
  onHero: { background: 'heroControl', foreground: 'text' },
  plain: { background: null, foreground: 'text' },
  danger: { background: 'danger', foreground: 'onAccent' },
} as const satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export type ControlVariant = keyof typeof CONTROL_COLORS;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ControlVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({ variant = 'primary', ...props }: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = CONTROL_COLORS[variant];

  return (
    <Touchable
      role="button"
      aria-label={props.label}
      aria-busy={props.isLoading}
      disabled={props.isDisabled || props.isLoading}
      onPress={() => props.onPress()}
      testID={props.testID}
      style={[
        styles.button,
        props.isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        props.style,
      ]}
    >
      {props.isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!props.isLoading && props.icon && <Icon name={props.icon} size={18} color={foreground} />}
      <AppText
        variant={props.isCompact ? 'smallStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
      >
        {props.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 54,
    maxWidth: '100%',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.lg },
});
