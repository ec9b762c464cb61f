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

/** The base of every control: it requires a role, and shows the pressed and disabled states. */
export function Touchable({ style, disabled, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.45 }]}
      {...rest}
    />
  );
}
