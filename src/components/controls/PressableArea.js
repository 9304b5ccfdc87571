import { Pressable, StyleSheet } from 'react-native';

import { OPACITY } from '../../constants/theme';

/** A button of any shape that dims while pressed or disabled. */
export function PressableArea({ style, disabled, role = 'button', ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
