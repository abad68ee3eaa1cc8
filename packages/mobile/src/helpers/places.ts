// Builds and describes places for the screens.
import {
  abbreviateStreetName,
  CATEGORY_LABELS,
  computeBoundingBox,
  computeDistanceM,
  isInsideBox,
  MAX_LABEL_LENGTH,
  toLonLat,
  type ActionCommand,
  type Coordinates,
  type Endpoint,
  type Place,
  type Viewport,
} from '@throughline/shared';

export const DROPPED_PIN_NAME = 'Dropped pin';
export const STREET_ZOOM = 16;
const PIN_ID_PREFIX = 'pin:';

const ZOOM_BY_KIND: Record<string, number> = {
  State: 6,
  County: 9,
  City: 11,
  Town: 13,
  Village: 14,
  Neighborhood: 14,
};

/** Results are framed when they are among the first and near the best one. */
const FRAMED_RESULT_COUNT = 6;
const FRAMED_RESULT_RADIUS_M = 8000;
/** Below this zoom the markers of one town overlap. */
const MIN_RESULT_ZOOM = 11;

export function createPin(
  { lat, lon }: Coordinates,
  label = DROPPED_PIN_NAME
): Place {
  return { id: `${PIN_ID_PREFIX}${lat},${lon}`, name: label, lat, lon };
}

export function isPin({ id }: Place): boolean {
  return id.startsWith(PIN_ID_PREFIX);
}

export function toEndpoint({ lat, lon, name }: Place): Endpoint {
  return { lat, lon, label: name.slice(0, MAX_LABEL_LENGTH) };
}

export function joinDetails(details: (string | undefined)[]): string {
  return [...new Set(details.filter(Boolean))].join(' · ');
}

export function getCategoryLabel({ category }: Place): string | undefined {
  return category && CATEGORY_LABELS[category].singular;
}

/** The street line, unless it is the name, as it is for an address. */
export function getStreetLine({ name, address }: Place): string | undefined {
  return address && address !== name
    ? abbreviateStreetName(address)
    : undefined;
}

/** The camera move that shows a place at the scale of its kind. */
export function framePlace(place: Place): ActionCommand {
  const point = toLonLat(place);
  const zoom = place.category ? undefined : ZOOM_BY_KIND[place.kind ?? ''];
  return { type: 'showPoint', point, minZoom: STREET_ZOOM, zoom };
}

/** The camera move that shows the best results, or null if none is needed. */
export function frameResults(
  places: Place[],
  viewport: Viewport
): ActionCommand | null {
  const [bestPlace] = places;
  if (!bestPlace) return null;
  const bestPoint = toLonLat(bestPlace);
  const points = places
    .slice(0, FRAMED_RESULT_COUNT)
    .map(toLonLat)
    .filter(
      point => computeDistanceM(bestPoint, point) <= FRAMED_RESULT_RADIUS_M
    );

  if (
    viewport.zoom >= MIN_RESULT_ZOOM &&
    points.every(point => isInsideBox(point, viewport.bbox))
  )
    return null;
  if (points.length === 1 || !bestPlace.category) return framePlace(bestPlace);
  return { type: 'showBounds', bbox: computeBoundingBox(points) };
}
