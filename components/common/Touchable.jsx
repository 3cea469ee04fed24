import { Pressable, StyleSheet } from 'react-native';

import { SIZES } from '../../theme/tokens';

/** The base of every control: a role, a label, the minimum target size and press feedback. */
export function Touchable({ label, role = 'button', isDisabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  pressed: { opacity: 0.6 },
});
