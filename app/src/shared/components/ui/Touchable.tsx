import { useState } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { pressOnSpace } from '../../../services/device/keyboard';
import { useAction, type Action } from '../../hooks/useAction';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: Action;
  style?: StyleProp<ViewStyle>;
  /** Added under a pointer or a finger. */
  activeStyle?: StyleProp<ViewStyle>;
}

/** The base of all that can be pressed: it shows the press, and any failure. */
export function Touchable({ onPress, style, activeStyle, ...rest }: Props) {
  const { run } = useAction(onPress);
  const [hovered, setHovered] = useState(false);
  const isChoice = rest.role === 'checkbox' || rest.role === 'radio';
  return (
    <Pressable
      role="button"
      {...rest}
      {...(isChoice && !rest.disabled && pressOnSpace(run))}
      onPress={run}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={({ pressed }) => [
        style,
        (hovered || pressed) && !rest.disabled && activeStyle,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
});
