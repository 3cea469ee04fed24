import { useEffect } from 'react';
import {
  Keyboard,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_MS, RADII, SPACING } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

import { IconButton } from './IconButton';
import { Text } from './Text';

const SLIDE_TIMING = { duration: MOTION_MS, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 80;

/**
 * A bottom sheet that is open while it is mounted. `footer` stays visible above the keyboard.
 * Render it outside scroll views: one around it would take its first tap to dismiss the keyboard.
 */
export function Sheet({ title, hasUnsavedInput = false, onClose, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const fade = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  function dismissSheet() {
    offset.set(withTiming(height, SLIDE_TIMING, () => scheduleOnRN(onClose)));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DISTANCE ? dismissSheet() : offset.set(withTiming(0, SLIDE_TIMING)),
    );

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={dismissSheet}>
      <GestureHandlerRootView style={styles.root}>
        <Animated.View style={[StyleSheet.absoluteFill, fade]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={hasUnsavedInput ? Keyboard.dismiss : dismissSheet}
            style={styles.backdrop}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + SPACING.gap }]}>
          <Animated.View
            onAccessibilityEscape={dismissSheet}
            style={[styles.sheet, { paddingBottom: insets.bottom + 8 }, slide]}>
            <GestureDetector gesture={drag}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <Text variant="title" numberOfLines={3} style={styles.title}>
                    {title}
                  </Text>
                  <IconButton label="Close" icon="close" onPress={dismissSheet} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  root: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: 10,
    paddingVertical: 5,
  },
  title: { flex: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
  footer: { gap: 8, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.card },
}));
