// OSM features and business indexes for tests, in meters from one origin.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { offsetPoint, type LonLat } from '@throughline/shared';
import {
  importBusinesses,
  openBusinessIndex,
  type BusinessIndex,
  type OsmFeature,
} from '../../packages/server/src/services/businesses';

type Tags = OsmFeature['tags'];

/** In Kansas, far from any border. */
export const ORIGIN: LonLat = [-98, 38.5];

let lastId = 0;

export function getPoint(eastM: number, northM = 0): LonLat {
  return offsetPoint(ORIGIN, eastM, northM);
}

export function buildNode(tags: Tags, point = ORIGIN): OsmFeature {
  return {
    id: `n${++lastId}`,
    tags,
    geometry: { type: 'Point', coordinates: point },
  };
}

/** A square 20 m wide. */
export function buildBuilding(tags: Tags, center = ORIGIN): OsmFeature {
  const corners = [
    offsetPoint(center, -10, -10),
    offsetPoint(center, 10, -10),
    offsetPoint(center, 10, 10),
    offsetPoint(center, -10, 10),
  ];
  return {
    id: `w${++lastId}`,
    tags,
    geometry: { type: 'Polygon', coordinates: [[...corners, corners[0]!]] },
  };
}

export function buildStreet(name: string, point = ORIGIN): OsmFeature {
  return {
    id: `w${++lastId}`,
    tags: { highway: 'residential', name },
    geometry: {
      type: 'LineString',
      coordinates: [offsetPoint(point, -50, 0), point],
    },
  };
}

/** Closing the index also removes its file. */
export async function buildIndex(
  features: AsyncIterable<OsmFeature> | Iterable<OsmFeature>
): Promise<BusinessIndex> {
  const directory = mkdtempSync(path.join(tmpdir(), 'throughline-'));
  const file = path.join(directory, 'businesses.sqlite');
  await importBusinesses(features, file);
  const index = openBusinessIndex(file);
  return {
    ...index,
    close() {
      index.close();
      rmSync(directory, { recursive: true });
    },
  };
}
