// A button without an appearance of its own, which dims while it is pressed.
import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.6 },
        props.disabled && { opacity: 0.45 },
      ]}
      {...props}
    />
  );
}
