import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { PHOTO_RADIUS_RATIO, RADII, SPACING } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

const PULSE_MS = 800;

/** Pulses `count` copies of its children, each fainter than the one before. */
export function Skeleton({ label, count = 1, children }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.stack, pulseStyle]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.stack, { opacity: 1 - index / (count + 0.5) }]}>
          {children}
        </View>
      ))}
    </Animated.View>
  );
}

export function SkeletonBar({ width = '100%', height = 14, radius = RADII.tag, style }) {
  const styles = useStyles();
  return <View style={[styles.bar, { width, height, borderRadius: radius }, style]} />;
}

export function SkeletonRow({ avatarSize, isRound = false }) {
  const styles = useStyles();
  const radius = isRound ? RADII.pill : avatarSize * PHOTO_RADIUS_RATIO;
  return (
    <View style={styles.row}>
      <SkeletonBar width={avatarSize} height={avatarSize} radius={radius} />
      <View style={styles.lines}>
        <SkeletonBar width="45%" />
        <SkeletonBar width="80%" />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stack: { gap: SPACING.gap },
  bar: { backgroundColor: colors.surfaceMuted },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  lines: { flex: 1, gap: 10 },
}));
