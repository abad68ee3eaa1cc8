// The places that the scenes use, in the sample region and in Tucson.
import type { Coordinates } from '@throughline/shared';
import { LANDMARKS } from '../sampleRegion/landmarks';

export interface ScreenshotRegion {
  data: 'sample' | 'real';
  /** The phone's position, downtown. */
  start: Coordinates;
  /** The name of a business a few turns from `start`. */
  nearbyDestination: string;
  /** The name of a business that is reached by the freeway. */
  distantDestination: string;
  /** The name of a business that is too long for one line. */
  longPlaceName: string;
}

export const SAMPLE_REGION: ScreenshotRegion = {
  data: 'sample',
  start: LANDMARKS.start,
  nearbyDestination: LANDMARKS.nearbyDestination.name,
  distantDestination: LANDMARKS.secondTown.name,
  longPlaceName: LANDMARKS.acrossFerry.name,
};

export const TUCSON: ScreenshotRegion = {
  data: 'real',
  start: { lat: 32.2226, lon: -110.9702 },
  nearbyDestination: 'Cafe Desta',
  distantDestination: 'Tucson Premium Outlets',
  longPlaceName:
    'Best Western Plus Tucson International Airport Hotel & Suites',
};
