import { useState } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

import { DiscardPrompt } from './DiscardPrompt';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useSheetAnimation } from './useSheetAnimation';

const DISMISS_DISTANCE = 80;

/**
 * A bottom sheet that is open while it is mounted. `footer` stays visible above the keyboard.
 * Render it outside scroll views: one around it would take its first tap to dismiss the keyboard.
 */
export function Sheet({ title, hasUnsavedInput = false, onClose, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { sheetStyle, backdropStyle, setOffset, animateIn, animateOut } =
    useSheetAnimation(onClose);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (hasUnsavedInput) {
      Keyboard.dismiss();
      animateIn();
      setIsConfirmingDiscard(true);
    } else {
      animateOut();
    }
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => setOffset(translationY))
    .onEnd(({ translationY }) => (translationY > DISMISS_DISTANCE ? requestClose() : animateIn()));

  const footerContent =
    hasUnsavedInput && isConfirmingDiscard ? (
      <DiscardPrompt onDiscard={animateOut} onCancel={() => setIsConfirmingDiscard(false)} />
    ) : (
      footer
    );

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={requestClose}>
      <GestureHandlerRootView style={styles.root}>
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={requestClose}
            style={styles.backdrop}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + SPACING.gap }]}>
          <Animated.View
            onAccessibilityEscape={requestClose}
            style={[styles.sheet, { paddingBottom: insets.bottom + 8 }, sheetStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <Text variant="title" numberOfLines={3} style={styles.title}>
                    {title}
                  </Text>
                  <IconButton label="Close" icon="close" onPress={requestClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footerContent && <View style={styles.footer}>{footerContent}</View>}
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
