import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

/** Keeps its content below the status bar. */
export function Screen({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

/** Returns the content style of a screen's scroll view or list, clear of the home indicator. */
export function useContentStyle() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return [styles.content, { paddingBottom: insets.bottom + SPACING.gap }];
}

/** Keeps the caret `keyboardClearance` above the keyboard. `footer` stays on screen, above it. */
export function ScreenBody({ footer, keyboardClearance = SPACING.section, children }) {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + keyboardClearance}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={footer ? styles.content : contentStyle}>
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <ScreenFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      )}
    </>
  );
}

export function ScreenFooter(props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.footer, { paddingBottom: bottom + 8 }]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gap,
  },
  footer: {
    gap: 8,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 8,
    backgroundColor: colors.background,
  },
}));
