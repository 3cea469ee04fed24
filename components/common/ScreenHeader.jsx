import { useNavigation, useNavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { MAX_FIXED_TEXT_SCALE, SPACING } from '../../theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** Shows `title`, or `children` in its position. `onOpenMenu` adds the menu button. */
export function ScreenHeader({ title, children, onOpenMenu }) {
  const navigation = useNavigation();
  const canGoBack = useNavigationState((state) => state.index > 0);
  return (
    <View style={[styles.header, !canGoBack && styles.withoutBackButton]}>
      {canGoBack && (
        <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />
      )}
      <View style={styles.center}>
        {title && (
          <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
            {title}
          </Text>
        )}
        {children}
      </View>
      {onOpenMenu && (
        <IconButton label="More options" icon="ellipsis-horizontal" onPress={onOpenMenu} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  withoutBackButton: { paddingLeft: SPACING.gutter },
  center: { flex: 1 },
});
