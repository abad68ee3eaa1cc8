// What the preview's controls and the development server exchange.
import type { Coordinates } from '@throughline/shared';

export const PREVIEW_PATH = '/preview/';

/** GET returns a `PreviewStatus`. */
export const STATUS_PATH = `${PREVIEW_PATH}status`;

/** PUT to this path followed by a `Signal`. */
export const SIGNAL_PATH = `${PREVIEW_PATH}signal/`;

/** `offline` closes every connection; `hanging` accepts it and never answers. */
export const SIGNALS = ['online', 'offline', 'hanging'] as const;
export type Signal = (typeof SIGNALS)[number];

export interface PreviewStatus {
  signal: Signal;
  isSampleRegion: boolean;
  /** Where the phone is at first. */
  startPosition: Coordinates;
  /** Queries that have results in this region. */
  suggestedQueries: string[];
}
