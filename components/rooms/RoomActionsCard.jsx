import { View } from 'react-native';

import { ROOM_CODE_LENGTH } from '../../functions/common/limits';
import { MAX_FIXED_TEXT_SCALE, SPACING } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function RoomActionsCard({ onJoin, onCreate }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <RoomAction
        label="Join by code"
        hint={`Got ${ROOM_CODE_LENGTH} characters?`}
        icon="keypad-outline"
        pastel="purple"
        onPress={onJoin}
      />
      <View style={styles.divider} />
      <RoomAction
        label="Create room"
        hint="Invite your people"
        icon="add"
        pastel="yellow"
        onPress={onCreate}
      />
    </Card>
  );
}

function RoomAction({ label, hint, icon, pastel, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.action}>
      <IconCircle icon={icon} pastel={pastel} />
      <Text weight="semibold" style={styles.label}>
        {label}
      </Text>
      <Text variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
        {hint}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: 'row', gap: SPACING.card },
  divider: { width: 1, backgroundColor: colors.border },
  action: { flex: 1 },
  label: { marginTop: 10 },
}));
