import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { PASTELS } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** `action` holds Button props. */
export function EmptyState({ icon, pastel, title, message, action }) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <View style={[styles.sideTile, styles.leftTile]} />
        <View style={[styles.sideTile, styles.rightTile]} />
        <View style={[styles.mainTile, { backgroundColor: PASTELS[pastel] }]}>
          <Icon name={icon} size={40} color="onPastel" />
        </View>
      </View>
      <Text variant="title" style={styles.centered}>
        {title}
      </Text>
      <Text color="textSecondary" style={[styles.centered, styles.message]}>
        {message}
      </Text>
      {action && <Button isCompact style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingTop: SPACING.section,
    paddingBottom: 48,
  },
  illustration: { width: 136, alignItems: 'center', marginBottom: SPACING.section },
  mainTile: {
    width: 88,
    height: 88,
    borderRadius: 26,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sideTile: { position: 'absolute', top: 18, width: 64, height: 68, borderRadius: 20 },
  leftTile: { left: 2, backgroundColor: colors.surfaceMuted, transform: [{ rotate: '-12deg' }] },
  rightTile: { right: 2, backgroundColor: colors.primaryTint, transform: [{ rotate: '12deg' }] },
  centered: { textAlign: 'center' },
  message: { maxWidth: 330 },
  action: { marginTop: SPACING.gap },
}));
