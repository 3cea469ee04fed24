import { StyleSheet } from 'react-native';

import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

import { useScopeName } from './useScopeName';

export function QuerySummary({ query, roomId, onEdit }) {
  const scopeName = useScopeName(roomId);
  return (
    <Card isTinted style={styles.card}>
      <Stack gap={4} style={styles.texts}>
        <Text weight="medium" numberOfLines={4}>
          {query}
        </Text>
        <Text variant="small" weight="semibold" color="accent">
          {scopeName}
        </Text>
      </Stack>
      <IconButton
        label="Edit description"
        icon="create-outline"
        size={22}
        color="accent"
        onPress={onEdit}
        style={styles.edit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: 14 },
  texts: { flex: 1 },
  edit: { marginTop: -10, marginRight: -10 },
});
