import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { getPointAlong, measureLine, offsetPoint } from '@throughline/shared';
import { expect, test } from 'vitest';
import { getLongRouteFile, readLongRoute } from '../offline/pageCommands';
import { findTileKey } from '../offline/tileFixtures';

const NPM_ARGUMENTS = ['run', '--silent', 'corridor:list', '--'];

test.each(readdirSync(getLongRouteFile('')))(
  'the corridor of %s has no gap within 500 m of its first 800 km',
  fileName => {
    const output = execFileSync(
      'npm',
      [...NPM_ARGUMENTS, getLongRouteFile(fileName)],
      { encoding: 'utf8' }
    );
    expect(output).toMatch(/^(\d+\/\d+\/\d+\n)+$/);
    const keys = new Set(output.trim().split('\n'));
    expect(keys.size).toBeLessThanOrEqual(2500);

    const line = measureLine(readLongRoute(fileName).geometry);
    const missingKeys = new Set();
    for (let alongM = 0; alongM <= 800_000; alongM += 100) {
      const center = getPointAlong(line, alongM);
      for (let angleRad = 0; angleRad < 2 * Math.PI; angleRad += Math.PI / 8) {
        const point = offsetPoint(
          center,
          500 * Math.cos(angleRad),
          500 * Math.sin(angleRad)
        );
        for (let zoom = 0; zoom <= 14; zoom++) {
          const key = findTileKey(point, zoom);
          if (!keys.has(key)) missingKeys.add(key);
        }
      }
    }
    expect([...missingKeys]).toEqual([]);
  }
);

test('a file that is not an OSRM response is an error that names the file', () => {
  const result = spawnSync('npm', [...NPM_ARGUMENTS, 'package.json'], {
    encoding: 'utf8',
  });
  expect(result).toMatchObject({ status: 1, stdout: '' });
  expect(result.stderr).toMatch(/^package\.json: OSRM response/);
});
