import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, fontFamilies, MAX_FONT_SCALE, typography, useTheme } from './theme';

type TextProps = {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: 'regular' | 'medium' | 'semibold';
  align?: 'center' | 'right';
  /** Digits of equal width, for columns of numbers. */
  isTabular?: boolean;
} & NativeTextProps;

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const isTitle = typography[variant].fontFamily === fontFamilies.title;

  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? 1.4 : MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
