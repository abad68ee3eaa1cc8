// Zoom 0-6 of the whole world, for a base map that holds only a region.
import {
  isInsideBox,
  type BoundingBox,
  type LonLat,
} from '@throughline/shared';
import { LAND_LAYER_NAME, loadAtlasFeatures } from './atlas';
import type { BaseMap } from './baseMap';
import { subtractFromTile } from './clipping';
import { createTileCutter, type MapFeature } from './mapFeatures';
import {
  GEOMETRY_TYPE,
  type Tile,
  type TileFeature,
  type TileLayers,
} from './vectorTile';

export const MAX_OVERVIEW_ZOOM = 6;

/**
 * A layer of the zoom 6 tiles. The style magnifies it at higher zooms, where
 * there are no tiles outside the region.
 */
const OVERVIEW_LAYER_NAME = 'overview';

/** Near the edges of the contiguous states: Seattle, San Diego, Miami, Bangor. */
const CONTIGUOUS_STATES_CORNERS: LonLat[] = [
  [-122.3, 47.6],
  [-117.2, 32.7],
  [-80.2, 25.8],
  [-68.8, 44.8],
];

/** Whether the base map can draw the whole country with its coasts. */
export function hasOwnOverview({ bounds, hasCoastline }: BaseMap): boolean {
  return (
    hasCoastline &&
    CONTIGUOUS_STATES_CORNERS.every(corner => isInsideBox(corner, bounds))
  );
}

/**
 * Completes the base map's tiles of zoom 0-6, and creates those that it lacks.
 * Water and boundaries come from the atlas alone, so none is drawn twice.
 */
export function* createOverviewTiles(
  baseMap: BaseMap,
  baseTiles: readonly Tile[]
): Generator<Tile> {
  const atlasFeatures = loadAtlasFeatures();
  const cutTile = createTileCutter([
    ...atlasFeatures,
    ...createOverviewLayerFeatures(atlasFeatures, baseMap),
  ]);
  const baseLayersByAddress = new Map(
    baseTiles.map(({ z, x, y, layers }) => [`${z}/${x}/${y}`, layers])
  );

  for (let z = 0; z <= MAX_OVERVIEW_ZOOM; z++) {
    for (let x = 0; x < 2 ** z; x++) {
      for (let y = 0; y < 2 ** z; y++) {
        const baseLayers = baseLayersByAddress.get(`${z}/${x}/${y}`) ?? {};
        const atlasLayers = cutTile({ z, x, y }) ?? {};
        const layers = combineLayers(baseLayers, atlasLayers, z);
        yield { z, x, y, layers };
      }
    }
  }
}

function combineLayers(
  baseLayers: TileLayers,
  atlasLayers: TileLayers,
  z: number
): TileLayers {
  const {
    [LAND_LAYER_NAME]: land = [],
    [OVERVIEW_LAYER_NAME]: overview = [],
    water: lakes = [],
    boundary = [],
    place: atlasPlaces = [],
  } = atlasLayers;
  const water = [...createOcean(land), ...lakes];
  const atlasNames = new Set(atlasPlaces.map(place => place.properties.name));
  const basePlaces = (baseLayers.place ?? []).filter(
    place => !atlasNames.has(place.properties.name)
  );
  const layers: TileLayers = {
    ...baseLayers,
    water,
    boundary,
    place: [...atlasPlaces, ...basePlaces],
  };
  if (z === MAX_OVERVIEW_ZOOM) {
    layers[OVERVIEW_LAYER_NAME] = [
      ...water.map(feature => ({ ...feature, properties: { class: 'water' } })),
      ...boundary.map(line => ({ ...line, properties: { class: 'boundary' } })),
      ...overview,
    ];
  }
  return layers;
}

function createOverviewLayerFeatures(
  atlasFeatures: MapFeature[],
  { bounds, hasCoastline }: BaseMap
): MapFeature[] {
  const citiesOutsideRegion = atlasFeatures.filter(
    ({ properties, geometry }) =>
      properties.class === 'city' &&
      geometry.type === 'Point' &&
      !isInsideBox(geometry.coordinates as LonLat, bounds)
  );
  const coastlineMasks = hasCoastline ? [createLandMask(bounds)] : [];
  return [...coastlineMasks, ...citiesOutsideRegion].map(feature => ({
    ...feature,
    layerName: OVERVIEW_LAYER_NAME,
    minZoom: MAX_OVERVIEW_ZOOM,
  }));
}

/** Covers the atlas's coarse water where the base map has the exact coast. */
function createLandMask([west, south, east, north]: BoundingBox): MapFeature {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {
    layerName: OVERVIEW_LAYER_NAME,
    minZoom: MAX_OVERVIEW_ZOOM,
    properties: { class: 'land' },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}

/** Returns no feature for a tile that is all land. */
function createOcean(land: TileFeature[]): TileFeature[] {
  const geometry = subtractFromTile(land.flatMap(feature => feature.geometry));
  if (geometry.length === 0) return [];
  return [
    { type: GEOMETRY_TYPE.polygon, properties: { class: 'ocean' }, geometry },
  ];
}
