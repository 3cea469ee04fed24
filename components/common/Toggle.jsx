import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADII } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const THUMB_ON_OFFSET = 20;

/** Unlike the native Switch, the thumb does not move until `isOn` changes. */
export function Toggle({ label, isOn, isBusy, onChange }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_ON_OFFSET : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      aria-busy={isBusy}
      isDisabled={isBusy}
      onPress={() => onChange(!isOn)}
      style={styles.target}>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]}>
          {isBusy && <Spinner label="Saving" color="primary" />}
        </Animated.View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { justifyContent: 'center', marginVertical: -10 },
  track: { width: 51, padding: 2, borderRadius: RADII.pill, backgroundColor: colors.switchTrack },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 27,
    height: 27,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.onFill,
  },
}));
