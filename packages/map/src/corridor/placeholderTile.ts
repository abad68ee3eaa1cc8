// The vector tile that stands for a tile that cannot be loaded.
import { PbfWriter } from 'pbf';

/** The source layer of the placeholder's single polygon. */
export const NOT_CACHED_LAYER_NAME = 'notCached';

// Field numbers and encodings are those of the Mapbox Vector Tile format 2.1.
const EXTENT = 4096;
const POLYGON_TYPE = 3;
const MOVE_TO_ONCE = 9;
const LINE_TO_THREE_TIMES = 26;
const CLOSE_PATH = 15;
const ZIGZAG_PLUS_EXTENT = EXTENT * 2;
const ZIGZAG_MINUS_EXTENT = EXTENT * 2 - 1;

const FULL_TILE_GEOMETRY = [
  [MOVE_TO_ONCE, 0, 0],
  [LINE_TO_THREE_TIMES],
  [ZIGZAG_PLUS_EXTENT, 0],
  [0, ZIGZAG_PLUS_EXTENT],
  [ZIGZAG_MINUS_EXTENT, 0],
  [CLOSE_PATH],
].flat();

export function createPlaceholderTile(): ArrayBuffer {
  const writer = new PbfWriter();
  writer.writeMessage(3, writeLayer, NOT_CACHED_LAYER_NAME);
  return writer.finish().slice().buffer;
}

function writeLayer(name: string, writer: PbfWriter): void {
  writer.writeVarintField(15, 2);
  writer.writeStringField(1, name);
  writer.writeMessage(2, writePolygon, FULL_TILE_GEOMETRY);
  writer.writeVarintField(5, EXTENT);
}

function writePolygon(geometry: number[], writer: PbfWriter): void {
  writer.writeVarintField(3, POLYGON_TYPE);
  writer.writePackedVarint(4, geometry);
}
