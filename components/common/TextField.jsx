import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

import { RADII, TYPOGRAPHY } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { describeExcessLength } from '../../utils/describeExcessLength';

import { Counter } from './Counter';
import { ErrorText } from './ErrorText';
import { Input } from './Input';
import { Text } from './Text';

/** `lengthLimit` adds a counter and an error past it. `lineCount` makes the field multiline. */
export function TextField({ label, value, lengthLimit, lineCount, error, ...inputProps }) {
  const styles = useStyles();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? (lengthLimit && describeExcessLength(value, lengthLimit));

  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        style={[styles.frame, isFocused && styles.focused, message && styles.invalid]}>
        <View style={styles.labelRow}>
          <Text aria-hidden variant="small" color="textSecondary" style={styles.label}>
            {label}
          </Text>
          {lengthLimit && <Counter text={value} maxLength={lengthLimit} />}
        </View>
        <Input
          ref={inputRef}
          label={label}
          value={value}
          multiline={Boolean(lineCount)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={lineCount && { minHeight: lineCount * TYPOGRAPHY.body.lineHeight }}
          {...inputProps}
        />
      </Pressable>
      <ErrorText message={message} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 8 },
  frame: {
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  label: { flex: 1 },
}));
