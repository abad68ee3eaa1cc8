// The replay command, run as a process.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import {
  buildOsrmResponse,
  buildStepFixtures,
  toFixturePoint,
} from '../../test/fixtures/routeFixtures';

const directory = mkdtempSync(path.join(tmpdir(), 'replay-'));
afterAll(() => rmSync(directory, { recursive: true }));

/** Misses the turn at 300 m and continues east at 20 m/s, with a 10 s gap. */
const MISSED_TURN_ROWS = [0, 1, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21].map(
  second => {
    const [lon, lat] = toFixturePoint([5 + second * 20, 0]);
    return `${second * 1000},${lat},${lon},5,20,90`;
  }
);

function runReplay(rows, ...flags) {
  const response = buildOsrmResponse(
    buildStepFixtures([
      [0, 0],
      [300, 0],
      [300, 900],
    ])
  );
  const files = [
    path.join(directory, 'route.json'),
    path.join(directory, 'trace.csv'),
  ];
  writeFileSync(files[0], JSON.stringify(response));
  writeFileSync(
    files[1],
    ['timestampMs,lat,lon,accuracyM,speedMps,headingDeg', ...rows].join('\n')
  );
  const script = path.join(import.meta.dirname, 'replay.ts');
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', script, ...files, ...flags],
    { encoding: 'utf8' }
  );
}

test('prints one JSON event a line, including those of timer ticks', () => {
  const events = runReplay(MISSED_TURN_ROWS)
    .stdout.trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(events).toEqual([
    {
      timestampMs: 0,
      fixIndex: 0,
      type: 'instructionAnnounced',
      text: 'Head east on Road0',
    },
    {
      timestampMs: 7000,
      fixIndex: 1,
      type: 'instructionAnnounced',
      text: 'In 500 feet, turn left onto Road1',
    },
    { timestampMs: 9000, fixIndex: 1, type: 'positionFixTimedOut' },
    {
      timestampMs: 13_000,
      fixIndex: 4,
      type: 'instructionAnnounced',
      text: 'Turn left onto Road1',
    },
    { timestampMs: 20_000, fixIndex: 11, type: 'offRouteDetected' },
    {
      timestampMs: 20_000,
      fixIndex: 11,
      type: 'instructionAnnounced',
      text: 'Rerouting',
    },
    { timestampMs: 20_000, fixIndex: 11, type: 'rerouteRequested' },
  ]);
});

test('--offline detects the deviation and requests no route', () => {
  const { stdout } = runReplay(MISSED_TURN_ROWS, '--offline');
  expect(stdout).toContain('offRouteDetected');
  expect(stdout).not.toContain('rerouteRequested');
});

test('a malformed trace fails with the file and the line', () => {
  expect(runReplay([MISSED_TURN_ROWS[0], 'oops'])).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('trace.csv: line 3:'),
  });
});
