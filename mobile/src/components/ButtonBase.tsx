import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, useTheme, type ColorName } from '@/theme';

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

export interface ControlProps {
  /** Also read by screen readers. */
  label: string;
  onPress(): void;
  variant?: ControlVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Replaces `icon` with an activity indicator. */
  isLoading?: boolean;
  testID?: string;
}

interface ButtonBaseProps extends ControlProps {
  variant: ControlVariant;
  iconSize?: number;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The colours, icon and accessibility state that `Button` and `IconButton` share. */
export function ButtonBase(props: ButtonBaseProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = CONTROL_COLORS[props.variant];

  return (
    <Touchable
      role="button"
      aria-label={props.label}
      aria-busy={props.isLoading}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      testID={props.testID}
      style={[styles.button, background && { backgroundColor: colors[background] }, props.style]}
    >
      {props.isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        props.icon && <Icon name={props.icon} size={props.iconSize} color={foreground} />
      )}
      {props.children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
