import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `leading` and `trailing` are elements. The row is a control only if it has `onPress`. */
export function ListRow({
  label,
  detail,
  icon,
  leading,
  trailing,
  color,
  hasChevron = false,
  onPress,
}) {
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <Text weight={leading ? 'semibold' : 'regular'} color={color}>
          {label}
        </Text>
        {detail && (
          <Text variant="small" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={detail ? `${label}, ${detail}` : label}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.card,
  },
  texts: { flex: 1 },
});
