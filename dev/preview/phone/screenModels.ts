// The screens that the preview can simulate, in points.
import type { MapInsets } from '@throughline/shared';

export interface ScreenModel {
  label: string;
  width: number;
  height: number;
  /** Safe-area insets. A bottom inset means that there is a home bar. */
  insets: MapInsets;
  cornerRadius: number;
}

export const SCREEN_MODELS = {
  small: {
    label: 'Small',
    width: 320,
    height: 568,
    insets: { top: 20, right: 0, bottom: 0, left: 0 },
    cornerRadius: 6,
  },
  regular: {
    label: 'Regular',
    width: 390,
    height: 844,
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
    cornerRadius: 46,
  },
  landscape: {
    label: 'Landscape',
    width: 844,
    height: 390,
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
    cornerRadius: 46,
  },
} satisfies Record<string, ScreenModel>;

export type ScreenSize = keyof typeof SCREEN_MODELS;
