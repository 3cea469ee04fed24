import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADII, SPACING } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const STAGGER_MS = 60;
const STAGGERED_CARD_COUNT = 5;

export function ResultCard({ result, index, onPress }) {
  const { displayName, photoUrl, firstPromptLine, reason, evidence } = result;
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const fadeInStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    const delayMs = Math.min(index, STAGGERED_CARD_COUNT) * STAGGER_MS;
    opacity.set(withDelay(delayMs, withTiming(1, { duration: ANIMATION_DURATION_MS })));
  }, [index, opacity]);

  return (
    <Animated.View style={fadeInStyle}>
      <Touchable label={`${displayName}. ${reason}`} onPress={onPress}>
        <Card style={styles.card}>
          <View style={styles.identity}>
            <Avatar name={displayName} photoUrl={photoUrl} size={60} />
            <View style={styles.texts}>
              <Text weight="semibold" numberOfLines={2}>
                {displayName}
              </Text>
              <Text variant="small" color="textSecondary" numberOfLines={1}>
                {firstPromptLine}
              </Text>
            </View>
          </View>
          <Text>{reason}</Text>
          {evidence.length > 0 && (
            <View style={styles.tags}>
              {evidence.map(({ label }) => (
                <View key={label} style={styles.tag}>
                  <Icon name="checkmark" size={13} color="tagText" />
                  <Text variant="caption" weight="medium" color="tagText" style={styles.tagLabel}>
                    {label}
                  </Text>
                </View>
              ))}
            </View>
          )}
        </Card>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 10 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.tag,
    backgroundColor: colors.tag,
  },
  tagLabel: { flexShrink: 1 },
}));
