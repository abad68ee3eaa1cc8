import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { isInUnitedStates } from '../../packages/server/src/services/coverage';
import { readVariable } from './environment';

const points = JSON.parse(
  readFileSync(
    path.join(readVariable('TEST_DATA_DIRECTORY'), 'coverage-points.json'),
    'utf8'
  )
);

test.each(points)('$name is covered: $isInUnitedStates', point => {
  expect(isInUnitedStates([point.lon, point.lat])).toBe(point.isInUnitedStates);
});
