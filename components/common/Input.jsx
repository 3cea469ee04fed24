import { TextInput } from 'react-native';

import { MAX_TEXT_SCALE, TYPOGRAPHY } from '../../theme/tokens';
import { createStyles, useTheme } from '../../theme/useTheme';

/** Takes no `maxLength`, which cuts pasted text and interrupts Korean and Chinese composition. */
export function Input({ label, style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: { ...TYPOGRAPHY.body, padding: 0, color: colors.text, textAlignVertical: 'top' },
}));
