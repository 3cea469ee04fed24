import { Text as NativeText } from 'react-native';

import { FONTS, MAX_FIXED_TEXT_SCALE, MAX_TEXT_SCALE, TYPOGRAPHY } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const HEADING_VARIANTS = ['display', 'headline', 'title'];

/** `variant`, `weight` and `color` are keys of TYPOGRAPHY, FONTS and the theme's colors. */
export function Text({ variant = 'body', weight, color = 'text', style, ...props }) {
  const { colors } = useTheme();
  const isHeading = HEADING_VARIANTS.includes(variant);
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={variant === 'display' ? MAX_FIXED_TEXT_SCALE : MAX_TEXT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        weight && { fontFamily: FONTS[weight] },
        // A right-to-left name stays beside its avatar instead of moving to the far edge.
        { color: colors[color], textAlign: props.numberOfLines || isHeading ? 'left' : 'auto' },
        style,
      ]}
      {...props}
    />
  );
}

/** A run inside a Text. It inherits whatever it does not set. */
export function Span({ weight, color, isHighlighted, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[
        weight && { fontFamily: FONTS[weight] },
        color && { color: colors[color] },
        isHighlighted && { backgroundColor: colors.highlight },
      ]}
      {...props}
    />
  );
}
