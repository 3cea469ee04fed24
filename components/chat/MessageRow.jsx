import { memo } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { formatDay } from '../../utils/format';
import { playHaptic } from '../../utils/haptics';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

import { MessageStatus } from './MessageStatus';

const ACCESSIBILITY_ACTIONS = [{ name: 'openMenu', label: 'Copy or report' }];

export const MessageRow = memo(function MessageRow({ message, startsDay, endsGroup, onOpenMenu }) {
  const { body, isOwn, state, createdAt } = message;
  const styles = useStyles();

  function openMenu() {
    playHaptic();
    onOpenMenu(message);
  }

  return (
    <View style={[styles.row, isOwn && styles.ownRow, endsGroup && styles.groupEnd]}>
      {startsDay && (
        <View style={styles.datePill}>
          <Text variant="caption" weight="medium" color="tagText">
            {formatDay(createdAt)}
          </Text>
        </View>
      )}
      <Touchable
        label={`${isOwn ? 'You' : 'They'} wrote: ${body}`}
        onLongPress={openMenu}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={openMenu}
        style={[styles.bubble, isOwn && styles.ownBubble]}>
        <Text>{body}</Text>
      </Touchable>
      {(endsGroup || state !== 'sent') && <MessageStatus message={message} />}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: { alignItems: 'flex-start', gap: 4, paddingTop: 4 },
  ownRow: { alignItems: 'flex-end' },
  groupEnd: { paddingBottom: 6 },
  datePill: {
    alignSelf: 'center',
    marginVertical: 8,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.tag,
  },
  bubble: {
    maxWidth: '80%',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
  ownBubble: { backgroundColor: colors.ownBubble },
}));
