import { Ionicons } from '@react-native-vector-icons/ionicons';

import { useTheme } from '../../theme/useTheme';

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
