import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'role'> {
  role: Role;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/**
 * The base of every control: it requires a role, and shows the pressed and disabled states. An
 * `aria-busy` control keeps full opacity while `disabled`, because its label reports progress.
 */
export function Touchable({ style, disabled, ...rest }: TouchableProps): ReactElement {
  const isDimmed = disabled && !rest['aria-busy'];
  return (
    <Pressable
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, isDimmed && { opacity: 0.45 }]}
      {...rest}
    />
  );
}
