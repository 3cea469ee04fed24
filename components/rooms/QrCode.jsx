import { useMemo } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';
import { encode } from 'uqr';

import { useTheme } from '../../theme/useTheme';

export function QrCode({ text, size }) {
  const { colors } = useTheme();
  const { moduleCount, path } = useMemo(() => buildQrPath(text), [text]);
  return (
    <Svg
      role="img"
      aria-label="Invite QR code"
      width={size}
      height={size}
      viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
      <Rect width={moduleCount} height={moduleCount} rx={2} fill={colors.qrBackground} />
      <Path d={path} fill={colors.qrForeground} />
    </Svg>
  );
}

function buildQrPath(text) {
  const { size, data } = encode(text, { border: 3 });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { moduleCount: size, path: squares.join('') };
}
