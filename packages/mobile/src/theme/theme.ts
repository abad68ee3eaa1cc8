// The light and dark themes: colour tokens, type scale and twrnc instance.
import {
  CATEGORY_LABEL_COLORS,
  PIN_COLOR,
  PRIMARY_COLOR,
  type Category,
  type ColorScheme,
} from '@throughline/shared';
import type { TextStyle } from 'react-native';
import { create, type TailwindFn } from 'twrnc';

const LIGHT_COLORS = {
  background: '#FCFCFC',
  alternate: '#F2F2F7',
  card: '#FFFFFF',
  text: '#000000',
  secondary: '#6C6C70',
  border: '#E5E5E5',
  track: '#D8D8DC',
  primary: PRIMARY_COLOR,
  tint: '#E8F0FC',
  link: PRIMARY_COLOR,
  success: '#1B7F3B',
  warning: '#B25000',
  error: '#D70015',
  danger: '#D70015',
  pin: PIN_COLOR,
  banner: '#0B2B5C',
  offRouteBanner: '#B25000',
  toast: '#1C1C1E',
  land: '#F4F3F0',
  white: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...LIGHT_COLORS,
  background: '#1C1C1E',
  alternate: '#2C2C2E',
  card: '#3A3A3C',
  text: '#FFFFFF',
  secondary: '#AEAEB2',
  border: '#38383A',
  track: '#545458',
  tint: '#1B2C47',
  link: '#6CB4FF',
  success: '#30D158',
  warning: '#FFD60A',
  error: '#FF8A84',
  banner: '#123A78',
  toast: '#48484A',
  land: '#1F2329',
};

/** The colours of US highway signs, which are the same in both themes. */
export const SIGN_COLORS = {
  green: '#0E7A3D',
  blue: '#1B4FB8',
  red: '#C8202F',
  white: '#FFFFFF',
  black: '#000000',
};

/** Each weight is its own family, since `fontWeight` cannot select a file. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TYPOGRAPHY = {
  display: {
    fontFamily: FONTS.bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: FONTS.bold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.5,
  },
  subtitle: {
    fontFamily: FONTS.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  headline: {
    fontFamily: FONTS.semibold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  body: {
    fontFamily: FONTS.regular,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: -0.1,
  },
  callout: {
    fontFamily: FONTS.medium,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: -0.1,
  },
  footnote: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  categoryColors: Record<Category, string>;
  shadows: Record<'floating' | 'sheet', { boxShadow: string }>;
  tw: TailwindFn;
}

function createTheme(
  colorScheme: ColorScheme,
  colors: Record<ColorName, string>
): Theme {
  const isDark = colorScheme === 'dark';
  const shadowColor = `rgba(0, 0, 0, ${isDark ? 0.45 : 0.14})`;
  // A shadow alone does not separate a dark surface from the dark map.
  const outline = isDark ? '0px 0px 0px 1px rgba(255, 255, 255, 0.1), ' : '';
  return {
    colorScheme,
    colors,
    categoryColors: CATEGORY_LABEL_COLORS[colorScheme],
    shadows: {
      floating: { boxShadow: `${outline}0px 2px 10px ${shadowColor}` },
      sheet: { boxShadow: `${outline}0px 0px 18px ${shadowColor}` },
    },
    tw: create({
      theme: {
        extend: { colors, borderRadius: { button: '14px', sheet: '22px' } },
      },
    }),
  };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: createTheme('light', LIGHT_COLORS),
  dark: createTheme('dark', DARK_COLORS),
};
