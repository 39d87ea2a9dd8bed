import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '@themes/tokens';

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

/** The base of every control: a role, the minimum target size, and pressed and disabled states. */
export function Touchable({ role = 'button', disabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}
