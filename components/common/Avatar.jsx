import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { PASTELS } from '../../theme/colors';
import { PHOTO_RADIUS_RATIO, RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { getInitials } from '../../utils/names';

import { Icon } from './Icon';
import { Text } from './Text';

/** The initials stay under the photo, so they show while it loads and if it fails. */
export function Avatar({ name = '', photoUrl, size, isRound = false }) {
  const { images } = useServices();
  const { colors } = useTheme();
  const initials = getInitials(name);
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? RADII.pill : size * PHOTO_RADIUS_RATIO,
    backgroundColor: initials ? pickPastel(name) : colors.surfaceMuted,
  };
  return (
    <View aria-hidden style={[styles.avatar, frameStyle]}>
      {initials ? (
        <Text
          weight="semibold"
          color="onPastel"
          allowFontScaling={false}
          style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}>
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.46} color="textSecondary" />
      )}
      {photoUrl && (
        <Image source={images.getSource(photoUrl)} alt="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

function pickPastel(name) {
  const pastels = Object.values(PASTELS);
  const checksum = Array.from(name).reduce((sum, letter) => sum + letter.codePointAt(0), 0);
  return pastels[checksum % pastels.length];
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
