import { RADII, SIZES } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onFill',
  danger: 'onFill',
  outline: 'text',
  tint: 'accent',
  quiet: 'textSecondary',
  link: 'accent',
  disabled: 'textSecondary',
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const appearance = isDisabled ? 'disabled' : variant;
  const color = LABEL_COLORS[appearance];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, isCompact && styles.compact, styles[appearance], style]}
      {...props}>
      {isBusy && <Spinner label="Working" color={color} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={isCompact ? 'small' : 'body'}
        weight="semibold"
        color={color}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.control,
  },
  compact: { minHeight: SIZES.touchTarget },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.dangerFill },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tint: { backgroundColor: colors.primaryTint },
  link: { paddingHorizontal: 0, justifyContent: 'flex-start' },
  disabled: { backgroundColor: colors.surfaceMuted },
}));
