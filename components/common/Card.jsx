import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { CARD_SHADOW, RADII, SPACING } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

export function Card({ isTinted = false, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, isTinted ? styles.tinted : styles.raised, style]} {...props} />;
}

/** A card with a divider between its children. */
export function ListCard({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: SPACING.card, borderRadius: RADII.card },
  raised: { backgroundColor: colors.surface, boxShadow: CARD_SHADOW },
  tinted: { backgroundColor: colors.primaryTint },
  list: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
