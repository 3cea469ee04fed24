import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FIXED_TEXT_SCALE, RADII, SPACING } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

import { ErrorText } from './ErrorText';
import { Input } from './Input';
import { Text } from './Text';

/** One real input covers the cells, so that paste, autofill and screen readers work. */
export function CodeField({ length, value, error, ...inputProps }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : null;
  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === activeIndex && styles.active,
                error && styles.invalid,
              ]}>
              <Text variant="headline" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <Input
          value={value}
          caretHidden
          autoCorrect={false}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: SPACING.gap },
  cells: { flexDirection: 'row', gap: 8 },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
