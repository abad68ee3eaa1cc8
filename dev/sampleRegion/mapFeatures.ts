// Describes the sample region as features of the OpenMapTiles schema.
import type { LonLat } from '@throughline/shared';
import type { Geometry } from 'geojson';
import type { MapFeature } from '../../packages/server/src/services/tileBuild/mapFeatures';
import { WEST_END_X } from './highways';
import {
  projectPlanPoint,
  traceBox,
  traceEastward,
  type PlanPoint,
} from './plan';
import {
  COMMERCIAL_AREAS,
  GROUNDS,
  listNaturalAreas,
  NEIGHBORHOODS,
  RAILWAY_Y,
  RIVER_NAME,
  RIVER_WIDTH_M,
  TOWN_LAKE,
  traceNaturalArea,
  traceRiver,
  traceRiverBand,
  type Grounds,
} from './terrain';
import type { Road, RoadKind, SampleRegion, Town } from './types';

/** The classes and zooms of tilemaker's profile. */
const ROAD_STYLES: Record<
  RoadKind,
  { class: string; minZoom: number; labelMinZoom: number }
> = {
  motorway: { class: 'motorway', minZoom: 4, labelMinZoom: 7 },
  ramp: { class: 'motorway', minZoom: 11, labelMinZoom: 12 },
  primary: { class: 'primary', minZoom: 7, labelMinZoom: 10 },
  secondary: { class: 'secondary', minZoom: 9, labelMinZoom: 12 },
  tertiary: { class: 'tertiary', minZoom: 11, labelMinZoom: 12 },
  residential: { class: 'minor', minZoom: 12, labelMinZoom: 14 },
  ferry: { class: 'ferry', minZoom: 9, labelMinZoom: 12 },
};
/** The towns rank high for their size, so that they are easy to find. */
const TOWN_STYLES: Record<Town['place'], { minZoom: number; rank: number }> = {
  city: { minZoom: 2, rank: 2 },
  town: { minZoom: 5, rank: 4 },
  village: { minZoom: 7, rank: 8 },
};

export function createMapFeatures(region: SampleRegion): MapFeature[] {
  return [
    ...createTerrainFeatures(),
    ...GROUNDS.flatMap(createGroundsFeatures),
    ...region.roads.flatMap(createRoadFeatures),
    ...region.buildings.map(ring =>
      createFeature(
        'building',
        14,
        {},
        { type: 'Polygon', coordinates: [ring] }
      )
    ),
    ...region.towns.map(({ name, place, location }) =>
      createFeature(
        'place',
        TOWN_STYLES[place].minZoom,
        { class: place, name, rank: TOWN_STYLES[place].rank },
        toPoint(location)
      )
    ),
    ...NEIGHBORHOODS.map(({ name, center }) =>
      createFeature(
        'place',
        11,
        { class: 'suburb', name },
        toPoint(projectPlanPoint(center))
      )
    ),
  ];
}

function createFeature(
  layerName: string,
  minZoom: number,
  properties: MapFeature['properties'],
  geometry: Geometry
): MapFeature {
  return { layerName, minZoom, properties, geometry };
}

function toPoint(coordinates: LonLat): Geometry {
  return { type: 'Point', coordinates };
}

function projectLine(points: PlanPoint[]): Geometry {
  return { type: 'LineString', coordinates: points.map(projectPlanPoint) };
}

function projectPolygon(ring: PlanPoint[]): Geometry {
  return { type: 'Polygon', coordinates: [ring.map(projectPlanPoint)] };
}

function createTerrainFeatures(): MapFeature[] {
  const lakeRing = traceNaturalArea(TOWN_LAKE.center, TOWN_LAKE.radiusM);
  const railway = traceEastward(RAILWAY_Y, [WEST_END_X, 60_000], 500);
  return [
    createFeature(
      'landcover',
      10,
      { class: 'wood' },
      projectPolygon(traceRiverBand(3 * RIVER_WIDTH_M))
    ),
    createFeature(
      'water',
      10,
      { class: 'river' },
      projectPolygon(traceRiverBand(RIVER_WIDTH_M))
    ),
    createFeature(
      'waterway',
      8,
      { class: 'river', name: RIVER_NAME },
      projectLine(traceRiver())
    ),
    createFeature('water', 10, { class: 'lake' }, projectPolygon(lakeRing)),
    createFeature(
      'water_name',
      13,
      { name: TOWN_LAKE.name },
      toPoint(projectPlanPoint(TOWN_LAKE.center))
    ),
    createFeature(
      'transportation',
      10,
      { class: 'rail' },
      projectLine(railway)
    ),
    ...COMMERCIAL_AREAS.map(box =>
      createFeature(
        'landuse',
        11,
        { class: 'retail' },
        projectPolygon(traceBox(box))
      )
    ),
    ...listNaturalAreas().map(({ isLake, ring }) =>
      isLake
        ? createFeature('water', 8, { class: 'lake' }, projectPolygon(ring))
        : createFeature('landcover', 8, { class: 'wood' }, projectPolygon(ring))
    ),
  ];
}

function createGroundsFeatures({ name, kind, box }: Grounds): MapFeature[] {
  const outline = projectPolygon(traceBox(box));
  const center = projectPlanPoint([
    (box[0] + box[2]) / 2,
    (box[1] + box[3]) / 2,
  ]);
  return [
    kind === 'park'
      ? createFeature('landcover', 11, { class: 'grass' }, outline)
      : createFeature('landuse', 11, { class: kind }, outline),
    createFeature('poi', 14, { class: kind, name }, toPoint(center)),
  ];
}

function createRoadFeatures(road: Road): MapFeature[] {
  const style = ROAD_STYLES[road.kind];
  const line: Geometry = { type: 'LineString', coordinates: road.points };
  const features = [
    createFeature(
      'transportation',
      style.minZoom,
      {
        class: style.class,
        ...(road.kind === 'ramp' && { ramp: 1 }),
        ...(road.isOneWay && { oneway: 1 }),
      },
      line
    ),
    // Pruning removes empty values, and a label with neither.
    createFeature(
      'transportation_name',
      style.labelMinZoom,
      { class: style.class, name: road.name ?? '', ref: road.ref ?? '' },
      line
    ),
  ];
  if (road.exitNumber) {
    features.push(
      createFeature(
        'transportation_name',
        style.labelMinZoom,
        { class: style.class, subclass: 'junction', ref: road.exitNumber },
        toPoint(road.points[0]!)
      )
    );
  }
  return features;
}
