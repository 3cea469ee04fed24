import { StyleSheet } from 'react-native';

import { Text } from '../common/Text';

export function RoomCode({ code }) {
  return (
    <Text
      variant="display"
      aria-label={`Join code ${code.split('').join(' ')}`}
      style={styles.code}>
      {code}
    </Text>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3 },
});
