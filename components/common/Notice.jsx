import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Span, Text } from './Text';

const TONES = {
  info: { background: 'primaryTint', icon: 'accent', text: 'text' },
  success: { background: 'successTint', icon: 'success', text: 'success' },
  warning: { background: 'warningTint', icon: 'warning', text: 'warning' },
  danger: { background: 'dangerTint', icon: 'danger', text: 'danger' },
};

/** `actions` is a list of Button props. */
export function Notice({
  tone = 'warning',
  icon = 'alert-circle-outline',
  title,
  message,
  actions = [],
}) {
  const { colors } = useTheme();
  const toneColors = TONES[tone];
  useAnnouncement(tone === 'info' ? null : [title, message].join(' ').trim());
  return (
    <View style={[styles.notice, { backgroundColor: colors[toneColors.background] }]}>
      <Icon name={icon} size={20} color={toneColors.icon} />
      <View style={styles.body}>
        <Text variant="small" color={toneColors.text}>
          {title && <Span weight="semibold">{`${title} `}</Span>}
          <Span>{message}</Span>
        </Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button
                key={action.label}
                variant="link"
                isCompact
                style={styles.action}
                {...action}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.control,
  },
  body: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    marginTop: -4,
    marginBottom: -12,
  },
  action: { maxWidth: '100%' },
});
