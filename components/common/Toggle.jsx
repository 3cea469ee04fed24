import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_MS, RADII } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

/** Unlike the native Switch, the thumb does not move until `isOn` changes. */
export function Toggle({ label, isOn, isBusy, onChange }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_MS }) }],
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
        <Animated.View style={[styles.thumb, thumbPosition]}>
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
