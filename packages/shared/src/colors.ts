// Colours that the app and the map page both draw.
import type { Category } from './categories';

export type ColorScheme = 'light' | 'dark';

/** Marker fills. Each has a contrast of at least 4.5:1 with white. */
export const CATEGORY_COLORS: Record<Category, string> = {
  restaurant: '#B84800',
  gas: '#086BA8',
  grocery: '#177A3A',
  retail: '#8046CC',
  service: '#5F6B7C',
  entertainment: '#BF286C',
};

/** Text and line icons in a category's colour, by background. */
export const CATEGORY_LABEL_COLORS: Record<
  ColorScheme,
  Record<Category, string>
> = {
  light: CATEGORY_COLORS,
  dark: {
    restaurant: '#FFA767',
    gas: '#74C3F7',
    grocery: '#6FD694',
    retail: '#C9A6FA',
    service: '#B4BFCE',
    entertainment: '#FA93C0',
  },
};

/** Pins, addresses and the destination. */
export const PIN_COLOR = '#E5322D';

export const PRIMARY_COLOR = '#0761E0';
