// Vector tiles and tile addresses, computed without the page's own code.
import {
  BUSINESS_LAYER_NAME,
  type LonLat,
  type Place,
} from '@throughline/shared';
import { fromVectorTileJs } from '@maplibre/vt-pbf';
import { PbfWriter } from 'pbf';

export function findTileKey([lon, lat]: LonLat, zoom: number) {
  const latitudeRad = (lat * Math.PI) / 180;
  const mercatorY = Math.log(Math.tan(Math.PI / 4 + latitudeRad / 2));
  const x = Math.floor(((lon + 180) / 360) * 2 ** zoom);
  const y = Math.floor(((1 - mercatorY / Math.PI) / 2) * 2 ** zoom);
  return `${zoom}/${x}/${y}`;
}

/** A valid tile of about `byteCount` bytes, with one layer and no feature. */
export function buildPaddedTile(byteCount: number) {
  const writer = new PbfWriter();
  writer.writeMessage(
    3,
    () => {
      writer.writeStringField(1, 'padding');
      const unknownFieldNumber = 16;
      writer.writeVarint((unknownFieldNumber << 3) | 2);
      writer.writeVarint(byteCount);
      writer.realloc(byteCount);
      writer.pos += byteCount;
    },
    null
  );
  return writer.finish().slice();
}

export function buildBusinessTile(places: Place[]) {
  const layer = {
    version: 2,
    name: BUSINESS_LAYER_NAME,
    extent: 4096,
    length: places.length,
    feature: (index: number) => ({
      type: 1,
      properties: places[index],
      loadGeometry: () => [[{ x: 0, y: 0 }]],
    }),
  };
  return fromVectorTileJs({
    layers: { [BUSINESS_LAYER_NAME]: layer },
  } as never).slice();
}
