import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/tokens';
import { IconCircle } from '../common/IconCircle';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

export function MatchingPrinciples() {
  const { aiProviderName } = useServices().config;
  return (
    <Stack gap={SPACING.section}>
      <Principle icon="sparkles-outline" pastel="purple" title="AI reads what you write">
        {`Your profile text and your searches go to our AI provider, ${aiProviderName}, to find matches and explain them. Your photo, email and messages never do.`}
      </Principle>
      <Principle
        icon="lock-closed-outline"
        pastel="yellow"
        title="Never sold, never used for training">
        We don’t sell your words, and no AI model is trained on them.
      </Principle>
      <Principle icon="eye-outline" pastel="green" title="You decide who finds you">
        Turn Find me off, block anyone or delete your account at any time.
      </Principle>
      <Principle icon="shield-checkmark-outline" pastel="peach" title="Be decent">
        Spam, harassment and impersonation get an account suspended.
      </Principle>
    </Stack>
  );
}

function Principle({ icon, pastel, title, children }) {
  return (
    <View style={styles.principle}>
      <IconCircle icon={icon} pastel={pastel} />
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        <Text variant="small" color="textSecondary">
          {children}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  principle: { flexDirection: 'row', gap: 14 },
  texts: { flex: 1 },
});
