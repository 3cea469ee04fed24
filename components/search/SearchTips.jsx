import { StyleSheet, View } from 'react-native';

import { MAX_FIXED_TEXT_SCALE, SPACING } from '../../theme/tokens';
import { IconCircle } from '../common/IconCircle';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

const TIPS = [
  { text: 'What they’ve done', icon: 'hammer-outline', pastel: 'yellow' },
  { text: 'What they know', icon: 'bulb-outline', pastel: 'purple' },
  { text: 'Where they’re based', icon: 'location-outline', pastel: 'green' },
];

export function SearchTips() {
  return (
    <Stack gap={SPACING.card} style={styles.section}>
      <Text weight="semibold" style={styles.centered}>
        A good description says
      </Text>
      <View style={styles.tips}>
        {TIPS.map(({ text, icon, pastel }) => (
          <Stack key={text} gap={8} style={styles.tip}>
            <IconCircle icon={icon} pastel={pastel} />
            <Text
              variant="small"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
              style={styles.centered}>
              {text}
            </Text>
          </Stack>
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.section },
  centered: { textAlign: 'center' },
  tips: { flexDirection: 'row', justifyContent: 'space-evenly' },
  tip: { flex: 1, maxWidth: 96, alignItems: 'center' },
});
