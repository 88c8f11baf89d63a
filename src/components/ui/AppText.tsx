import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, typography } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

type TextVariant = keyof typeof typography;

const MAX_FONT_SCALE = 2;
/** Larger variants scale less, as the platforms' own do, so that long words fit on one line. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  title: 1.6,
  heading: 1.85,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
