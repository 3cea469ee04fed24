import { StyleSheet, View } from 'react-native';

import { PASTELS } from '../../theme/colors';
import { RADII } from '../../theme/tokens';

import { Icon } from './Icon';

export function IconCircle({ icon, pastel }) {
  return (
    <View style={[styles.circle, { backgroundColor: PASTELS[pastel] }]}>
      <Icon name={icon} color="onPastel" />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 44,
    height: 44,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
