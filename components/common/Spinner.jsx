import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../theme/useTheme';

export function Spinner({ label, color = 'accent' }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} color={colors[color]} />;
}
