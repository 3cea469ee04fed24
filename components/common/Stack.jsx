import { View } from 'react-native';

import { SPACING } from '../../theme/tokens';

/** A column with even spacing. */
export function Stack({ gap = SPACING.gap, style, children }) {
  return <View style={[{ gap }, style]}>{children}</View>;
}
