import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsUnread } from '../../store/inboxSlice';
import { RADII, SPACING } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { formatTimeOrDay } from '../../utils/format';
import { DELETED_USER_NAME } from '../../utils/names';
import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const UNSENT_PREFIXES = { pending: 'Pending', failed: 'Not sent' };

export function ConversationRow({ conversation }) {
  const { conversationId, person, lastMessage, lastMessageAt } = conversation;
  const styles = useStyles();
  const navigation = useNavigation();
  const isUnread = useSelector((state) => selectIsUnread(state, conversation));
  const name = person?.displayName ?? DELETED_USER_NAME;
  const preview = lastMessage && formatPreview(lastMessage);
  const time = formatTimeOrDay(lastMessageAt);
  const readColor = lastMessage?.state === 'failed' ? 'danger' : 'textSecondary';

  return (
    <Touchable
      label={[name, isUnread && 'unread', preview, time].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Chat', { conversationId, person })}
      style={styles.row}>
      <Avatar name={person?.displayName} photoUrl={person?.photoUrl} size={52} isRound />
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text
            weight="semibold"
            color={person ? 'text' : 'textSecondary'}
            numberOfLines={1}
            style={styles.fill}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
        </View>
        {preview && (
          <View style={styles.line}>
            <Text
              variant="small"
              weight={isUnread ? 'semibold' : 'regular'}
              color={isUnread ? 'text' : readColor}
              numberOfLines={1}
              style={styles.fill}>
              {preview}
            </Text>
            {isUnread && <View style={styles.unreadDot} />}
          </View>
        )}
      </View>
    </Touchable>
  );
}

function formatPreview({ isOwn, preview, state }) {
  return isOwn ? `${UNSENT_PREFIXES[state] ?? 'You'}: ${preview}` : preview;
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  unreadDot: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
