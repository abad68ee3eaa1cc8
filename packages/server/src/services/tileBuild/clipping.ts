// Clips geometry to a tile and its buffer.
import {
  booleanOpWithPolyTree,
  ClipType,
  FillRule,
  PolyTree64,
  Rect64Utils,
  rectClipLines,
  type PolyPath64,
} from 'clipper2-ts';
import {
  GEOMETRY_TYPE,
  TILE_EXTENT,
  type TileFeature,
  type TilePoint,
} from './vectorTile';

/** In tile units, on each side. It hides the ends of wide lines. */
export const TILE_BUFFER = 64;

const BUFFER_RECT = {
  left: -TILE_BUFFER,
  top: -TILE_BUFFER,
  right: TILE_EXTENT + TILE_BUFFER,
  bottom: TILE_EXTENT + TILE_BUFFER,
};

/** tilemaker leaves some geometry far outside the tile, where it is not drawn. */
export function clipFeature(feature: TileFeature): TileFeature {
  const { type, geometry } = feature;
  if (geometry.every(points => points.every(isInsideBuffer))) return feature;
  if (type === GEOMETRY_TYPE.line) {
    return { ...feature, geometry: rectClipLines(BUFFER_RECT, geometry) };
  }
  if (type === GEOMETRY_TYPE.polygon) {
    return {
      ...feature,
      geometry: combineWithTile(ClipType.Intersection, geometry),
    };
  }
  return {
    ...feature,
    geometry: geometry.filter(points => points.some(isInsideBuffer)),
  };
}

/** The part of the tile that `rings` do not cover. */
export function subtractFromTile(rings: TilePoint[][]): TilePoint[][] {
  return combineWithTile(ClipType.Difference, rings);
}

function isInsideBuffer({ x, y }: TilePoint): boolean {
  const { left, top, right, bottom } = BUFFER_RECT;
  return x >= left && x <= right && y >= top && y <= bottom;
}

function combineWithTile(
  operation: ClipType,
  rings: TilePoint[][]
): TilePoint[][] {
  const tree = new PolyTree64();
  const tileRing = Rect64Utils.asPath(BUFFER_RECT);
  booleanOpWithPolyTree(operation, [tileRing], rings, tree, FillRule.NonZero);
  return listRings(tree);
}

/** The tree's levels alternate between outer rings and their holes. */
function listRings(parent: PolyPath64): TilePoint[][] {
  return listChildren(parent).flatMap(outerRing => {
    const holes = listChildren(outerRing);
    return [
      outerRing.poly!,
      ...holes.map(hole => hole.poly!),
      ...holes.flatMap(listRings),
    ];
  });
}

function listChildren(node: PolyPath64): PolyPath64[] {
  return Array.from({ length: node.count }, (_, index) => node.child(index));
}
