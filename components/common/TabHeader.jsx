import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectOwnProfile } from '../../store/profileSlice';
import { SIZES, SPACING } from '../../theme/tokens';

import { Avatar } from './Avatar';
import { Touchable } from './Touchable';
import { Wordmark } from './Wordmark';

export function TabHeader() {
  const navigation = useNavigation();
  const { displayName, photoUrl } = useSelector(selectOwnProfile);
  return (
    <View style={styles.header}>
      <Wordmark size={34} />
      <Touchable label="Your profile" onPress={() => navigation.navigate('ProfileEditor')}>
        <Avatar name={displayName} photoUrl={photoUrl} size={SIZES.touchTarget} isRound />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
  },
});
