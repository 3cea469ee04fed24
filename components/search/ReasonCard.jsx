import { StyleSheet, View } from 'react-native';

import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export function ReasonCard({ reason }) {
  return (
    <Card isTinted>
      <View style={styles.heading}>
        <Icon name="sparkles" size={16} color="accent" />
        <Text variant="small" weight="semibold" color="accent">
          Why they fit
        </Text>
      </View>
      <Text>{reason}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 4 },
});
