// Text in one of the theme's type styles and colours.
import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  TYPOGRAPHY,
  type ColorName,
  type TextVariant,
} from '../../theme/theme';

const LARGE_FONT_SIZE = 20;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Tabular figures, for a number that changes. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isTabular = false,
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];
  return (
    <Text
      // As in both systems' type scales, large text grows less than body text.
      maxFontSizeMultiplier={typography.fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      style={[
        typography,
        { color: colors[color] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
