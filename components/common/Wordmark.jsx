import { Text } from './Text';

export function Wordmark({ size }) {
  return (
    <Text
      aria-label="Somewho"
      weight="wordmark"
      color="accent"
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: size * 1.45, letterSpacing: 0, paddingRight: size / 8 }}>
      somewho
    </Text>
  );
}
