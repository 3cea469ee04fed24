import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';

import portrait from '../../assets/welcome-portrait.png';
import { RADII, SPACING } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { Card } from '../common/Card';
import { Span, Text } from '../common/Text';

const MIN_WINDOW_HEIGHT = 700;

/** Omitted where it would push the sign-in buttons off the screen. */
export function WelcomeIllustration() {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale < MIN_WINDOW_HEIGHT) {
    return null;
  }
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.bubble}>
        <Text>Someone who has opened a bakery and would talk numbers</Text>
      </View>
      <Card style={styles.card}>
        <Image source={portrait} alt="" style={styles.portrait} />
        <View style={styles.texts}>
          <Text weight="semibold">Noor</Text>
          <Text variant="small">
            “I <Span isHighlighted>opened my bakery in 2021</Span> and I’m{' '}
            <Span isHighlighted>happy to share the books</Span>.”
          </Text>
        </View>
      </Card>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  illustration: { gap: SPACING.gap },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: 274,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.ownBubble,
    transform: [{ rotate: '2deg' }],
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    maxWidth: 322,
    transform: [{ rotate: '-2deg' }],
  },
  portrait: { width: 56, height: 56, borderRadius: 17 },
  texts: { flex: 1 },
}));
