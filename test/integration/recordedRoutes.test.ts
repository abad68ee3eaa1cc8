// The route mapping and guidance on recorded responses from across the country.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import polyline from '@mapbox/polyline';
import { routeSchema } from '@throughline/shared';
import { describe, expect, test } from 'vitest';
import { mapOsrmResponse } from '../../packages/server/src/services/routing/mapOsrmResponse';
import { auditDrive } from '../guidance/auditDrive';
import { readVariable } from './environment';

const DATA_DIRECTORY = readVariable('TEST_DATA_DIRECTORY');
const FILES = ['osrm-responses', 'long-routes'].flatMap(directory =>
  readdirSync(path.join(DATA_DIRECTORY, directory)).map(file =>
    path.join(directory, file)
  )
);

describe.each(FILES)('%s', file => {
  const response = JSON.parse(
    readFileSync(path.join(DATA_DIRECTORY, file), 'utf8')
  );
  const [route] = mapOsrmResponse(response);

  test('maps to a valid route', () => {
    expect(routeSchema.safeParse(route).error).toBeUndefined();
  });

  test("has the first point of each step at the step's geometryIndex", () => {
    const expectedPoints = response.routes[0].legs[0].steps.map(step =>
      polyline.decode(step.geometry, 6)[0].toReversed()
    );
    expect(route.steps.map(step => route.geometry[step.geometryIndex])).toEqual(
      expectedPoints
    );
  });

  test('leaves no abbreviation or bare number to the speech engine', () => {
    const text = route.steps.map(step => step.spokenInstruction).join('\n');
    expect(text).not.toMatch(/\b(St|Rd|Ave|Blvd|Dr|Hwy|[A-Z]{2}|\d+)\b|[;:{}]/);
  });

  test('is driven to its end without a fault', () => {
    expect(
      auditDrive(route, { speedMps: file.startsWith('long') ? 31 : 15 })
    ).toEqual([]);
  });
});
