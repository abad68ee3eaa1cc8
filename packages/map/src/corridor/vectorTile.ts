// Validates a vector tile, and reads the businesses in it.
import { VectorTile } from '@mapbox/vector-tile';
import {
  BUSINESS_LAYER_NAME,
  parseBusinessProperties,
  type Category,
  type Place,
} from '@throughline/shared';
import { PbfReader } from 'pbf';

/** Field 3, length-delimited: the only field of a tile. */
const LAYER_TAG = (3 << 3) | 2;

/** Throws unless `data` is a sequence of zero or more complete layers. */
export function assertCompleteTile(data: ArrayBuffer): void {
  const reader = new PbfReader(data);
  while (reader.pos < reader.length && reader.readVarint() === LAYER_TAG) {
    const layerLength = reader.readVarint();
    reader.pos += layerLength;
    if (layerLength > 0 && reader.pos === reader.length) return;
  }
  if (data.byteLength > 0) {
    throw new Error(`body of ${data.byteLength} bytes is not a vector tile`);
  }
}

export function readBusinesses(data: ArrayBuffer, category: Category): Place[] {
  return readBusinessProperties(data)
    .filter(properties => properties.category === category)
    .flatMap(properties => parseBusinessProperties(properties) ?? []);
}

export function listBusinessCategories(data: ArrayBuffer): string[] {
  const categories = readBusinessProperties(data).map(properties =>
    String(properties.category)
  );
  return [...new Set(categories)];
}

function readBusinessProperties(data: ArrayBuffer): Record<string, unknown>[] {
  const layer = new VectorTile(new PbfReader(data)).layers[BUSINESS_LAYER_NAME];
  if (!layer) return [];
  return Array.from(
    { length: layer.length },
    (_, index) => layer.feature(index).properties
  );
}
