import { StyleSheet, View } from 'react-native';

import { MAX_FIXED_TEXT_SCALE, SPACING } from '../../theme/tokens';

import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_HEADLINE_LENGTH = 24;

/** The picture and name at the top of a person's or a room's screen. */
export function IdentityHeader({ name, photoUrl, avatarSize, detail }) {
  return (
    <View style={styles.header}>
      <Avatar name={name} photoUrl={photoUrl} size={avatarSize} />
      <View style={styles.texts}>
        <Text
          variant={name.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
          {name}
        </Text>
        {detail && (
          <View style={styles.detail}>
            <Icon name="people-outline" size={18} color="textSecondary" />
            <Text variant="small" color="textSecondary" numberOfLines={3} style={styles.texts}>
              {detail}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card, marginBottom: 4 },
  texts: { flex: 1 },
  detail: { flexDirection: 'row', gap: 6 },
});
