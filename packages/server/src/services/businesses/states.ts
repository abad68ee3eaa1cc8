// US states and territories: their postal codes, and the state of a point.
import { createRequire } from 'node:module';
import { US_STATE_NAMES, type LonLat } from '@throughline/shared';
import type { FeatureCollection, MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';
import type { Topology } from 'topojson-specification';
import whichPolygon from 'which-polygon';
import { splitWords } from './words';

const MAX_STATE_NAME_WORDS = 3;

const stateCodesByText = new Map(
  Object.entries(US_STATE_NAMES).flatMap(([code, name]) => [
    [code.toLowerCase(), code],
    [name.toLowerCase(), code],
  ])
);

/** Accepts a state's name or its postal code. */
export function parseStateCode(text: string): string | undefined {
  return stateCodesByText.get(splitWords(text).join(' '));
}

/** Separates a state from the end of `words`, if other words precede it. */
export function splitTrailingState(
  words: string[]
): { leadingWords: string[]; stateCode: string } | undefined {
  const firstStart = Math.max(1, words.length - MAX_STATE_NAME_WORDS);
  for (let start = firstStart; start < words.length; start++) {
    const stateCode = parseStateCode(words.slice(start).join(' '));
    if (stateCode) return { leadingWords: words.slice(0, start), stateCode };
  }
  return undefined;
}

/** The Census Bureau's outlines are simplified, so a coastal point can miss. */
export function createStateLocator(): (point: LonLat) => string | undefined {
  const require = createRequire(import.meta.url);
  const topology: Topology = require('us-atlas/states-10m.json');
  const findState = whichPolygon(
    feature(topology, topology.objects.states!) as FeatureCollection<
      MultiPolygon,
      { name: string }
    >
  );
  return point => parseStateCode(findState(point)?.name ?? '');
}
