import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { MAX_FIXED_TEXT_SCALE } from '../../theme/tokens';
import { DELETED_USER_NAME } from '../../utils/names';
import { Avatar } from '../common/Avatar';
import { ScreenHeader } from '../common/ScreenHeader';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function ChatHeader({ person, onOpenMenu }) {
  const navigation = useNavigation();
  if (!person) {
    return <ScreenHeader title={person === null ? DELETED_USER_NAME : null} />;
  }
  return (
    <ScreenHeader onOpenMenu={onOpenMenu}>
      <Touchable
        label={`View profile of ${person.displayName}`}
        onPress={() => navigation.navigate('Person', person)}
        style={styles.person}>
        <Avatar name={person.displayName} photoUrl={person.photoUrl} size={36} isRound />
        <Text
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          style={styles.name}>
          {person.displayName}
        </Text>
      </Touchable>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flexShrink: 1 },
});
