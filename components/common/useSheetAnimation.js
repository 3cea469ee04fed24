import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '../../theme/tokens';

const SLIDE_TIMING = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** Slides a sheet in when it mounts. `animateOut` calls `onHidden` when it ends. */
export function useSheetAnimation(onHidden) {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  return {
    sheetStyle,
    backdropStyle,
    setOffset: (distance) => offset.set(Math.max(distance, 0)),
    animateIn: () => offset.set(withTiming(0, SLIDE_TIMING)),
    animateOut: () => offset.set(withTiming(height, SLIDE_TIMING, () => scheduleOnRN(onHidden))),
  };
}
