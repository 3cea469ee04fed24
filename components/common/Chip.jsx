import { View } from 'react-native';

import { RADII } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {isSelected && <Icon name="checkmark" size={16} color="accent" />}
        <Text
          variant="small"
          weight={isSelected ? 'semibold' : 'regular'}
          color={isSelected ? 'accent' : 'text'}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { paddingVertical: 4 },
  chip: {
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}));
