// `npm run data:build` with the real osmium and tilemaker.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openBusinessIndex } from '../../packages/server/src/services/businesses';
import { getCellOfPoint } from '../../packages/server/src/services/businesses/quadkey';
import { inspectExtract } from '../../packages/server/src/services/tileBuild/inspectExtract';
import {
  DEFAULT_PROFILE_DIRECTORY,
  runTilemaker,
} from '../../packages/server/src/services/tileBuild/tilemaker';
import { decodeTile } from '../../packages/server/src/services/tileBuild/vectorTile';
import { openTileStore } from '../../packages/server/src/services/tileStore';
import { readVariable } from './environment';

const SCRIPT_FILE = 'packages/server/src/scripts/buildData.ts';
const SANDY_FILE = path.resolve(
  readVariable('TEST_DATA_DIRECTORY'),
  'osm/sandy-or.osm.pbf'
);
const SANDY_CENTER = [-122.2614, 45.3965];
const OLD_FILES = {
  'businesses.sqlite': 'old businesses',
  'shared-routes.sqlite': 'old routes',
  'tiles.mbtiles': 'old tiles',
};

const testDirectory = mkdtempSync(path.join(tmpdir(), 'data-build-'));
afterAll(() => rmSync(testDirectory, { recursive: true }));

/** Starts a build into a new data directory that holds `OLD_FILES`. */
function startBuild(buildArguments, environment = {}) {
  const dataDirectory = mkdtempSync(path.join(testDirectory, 'data-'));
  for (const [name, content] of Object.entries(OLD_FILES)) {
    writeFileSync(path.join(dataDirectory, name), content);
  }
  const child = spawn(
    process.execPath,
    ['--import=tsx', SCRIPT_FILE, ...buildArguments],
    {
      env: { ...process.env, DATA_DIRECTORY: dataDirectory, ...environment },
    }
  );
  return { child, dataDirectory };
}

async function runBuild(buildArguments, environment) {
  const { child, dataDirectory } = startBuild(buildArguments, environment);
  const [output, errorOutput, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { dataDirectory, output, errorOutput, exitCode };
}

function readDirectory(directory) {
  return Object.fromEntries(
    readdirSync(directory).map(name => [
      name,
      readFileSync(path.join(directory, name), 'utf8'),
    ])
  );
}

function readLayers(dataDirectory, z, x, y) {
  const store = openTileStore(path.join(dataDirectory, 'tiles.mbtiles'));
  const data = store.getTile(z, x, y);
  store.close();
  return decodeTile(data);
}

function listCentralStreetNames(dataDirectory) {
  const { x, y } = getCellOfPoint(SANDY_CENTER, 14);
  const labels = readLayers(dataDirectory, 14, x, y).transportation_name;
  return labels.map(label => label.properties.name);
}

/** A PATH on which only `toolName` is installed. */
function createPathWith(toolName) {
  const directory = path.join(testDirectory, `only-${toolName}`);
  mkdirSync(directory);
  const toolFile = execFileSync('which', [toolName], {
    encoding: 'utf8',
  }).trim();
  symlinkSync(toolFile, path.join(directory, toolName));
  return directory;
}

describe('a build of Sandy, Oregon', () => {
  let build;
  beforeAll(async () => {
    build = await runBuild([SANDY_FILE]);
    expect(build.exitCode, build.errorOutput).toBe(0);
  });

  it('names the main streets at the zoom of a city view', () => {
    const { x, y } = getCellOfPoint(SANDY_CENTER, 11);
    const labels = readLayers(
      build.dataDirectory,
      11,
      x,
      y
    ).transportation_name;
    expect(labels.map(label => label.properties.class)).toContain('secondary');
  });

  it('prints its progress', () => {
    expect(build.output).toMatch(
      /Importing businesses.*Running tilemaker.*Writing tiles 100%/s
    );
  });

  it('draws the streets', () => {
    expect(listCentralStreetNames(build.dataDirectory)).toContain(
      'Pioneer Boulevard'
    );
  });

  it('has the businesses of the index in the tiles', () => {
    const index = openBusinessIndex(
      path.join(build.dataDirectory, 'businesses.sqlite')
    );
    const tiles = [...index.iterateTiles()];
    index.close();

    const tileBusinesses = tiles.flatMap(({ x, y }) =>
      readLayers(build.dataDirectory, 14, x, y).business.map(feature => ({
        ...feature.properties,
      }))
    );

    expect(tileBusinesses.length).toBeGreaterThan(50);
    expect(tileBusinesses).toEqual(tiles.flatMap(tile => tile.businesses));
  });

  it('leaves no temporary file', () => {
    expect(readdirSync(build.dataDirectory).sort()).toEqual(
      Object.keys(OLD_FILES)
    );
  });

  it('leaves the shared routes untouched', () => {
    expect(readDirectory(build.dataDirectory)['shared-routes.sqlite']).toBe(
      'old routes'
    );
  });
});

describe('other inputs', () => {
  it('builds an extract with missing node references', async () => {
    const cutFile = path.join(testDirectory, 'cut extract (1).osm.pbf');
    execFileSync('osmium', [
      'extract',
      '--strategy=simple',
      '--bbox=-122.275,45.39,-122.25,45.405',
      `--output=${cutFile}`,
      SANDY_FILE,
    ]);

    const build = await runBuild([cutFile]);

    expect(build.errorOutput).toBe('');
    expect(listCentralStreetNames(build.dataDirectory)).toContain(
      'Pioneer Boulevard'
    );
  });

  it('takes a ready base map without tilemaker installed', async () => {
    const baseMapFile = path.join(
      mkdtempSync(path.join(testDirectory, 'base-')),
      'base.mbtiles'
    );
    await runTilemaker({
      ...(await inspectExtract(SANDY_FILE)),
      extractFile: SANDY_FILE,
      profileDirectory: DEFAULT_PROFILE_DIRECTORY,
      outputFile: baseMapFile,
    });

    const build = await runBuild([SANDY_FILE, '--base-map', baseMapFile], {
      PATH: createPathWith('osmium'),
    });

    expect(build.errorOutput).toBe('');
    expect(listCentralStreetNames(build.dataDirectory)).toContain(
      'Pioneer Boulevard'
    );
  });
});

describe('a failed build names the cause and keeps the old output', () => {
  function expectFailure(build, expectedText) {
    expect(build.errorOutput).toContain(expectedText);
    expect(build.exitCode).toBe(1);
    expect(readDirectory(build.dataDirectory)).toEqual(OLD_FILES);
  }

  it('with no argument', async () => {
    expectFailure(await runBuild([]), 'Usage: npm run data:build');
  });

  it('with a file that does not exist', async () => {
    expectFailure(
      await runBuild(['absent.osm.pbf']),
      'absent.osm.pbf does not exist'
    );
  });

  it('with a truncated download', async () => {
    const truncatedFile = path.join(testDirectory, 'truncated.osm.pbf');
    writeFileSync(truncatedFile, readFileSync(SANDY_FILE).subarray(0, 200_000));
    expectFailure(
      await runBuild([truncatedFile]),
      'truncated.osm.pbf is not a valid .osm.pbf file'
    );
  });

  it('without tilemaker', async () => {
    expectFailure(
      await runBuild([SANDY_FILE], { PATH: testDirectory }),
      'tilemaker was not found'
    );
  });

  it('without osmium', async () => {
    expectFailure(
      await runBuild([SANDY_FILE], { PATH: createPathWith('tilemaker') }),
      'osmium was not found'
    );
  });

  it('when tilemaker fails after the business import', async () => {
    const profileDirectory = mkdtempSync(path.join(testDirectory, 'profile-'));
    const configName = 'config-openmaptiles.json';
    symlinkSync(
      path.join(DEFAULT_PROFILE_DIRECTORY, configName),
      path.join(profileDirectory, configName)
    );
    writeFileSync(
      path.join(profileDirectory, 'process-openmaptiles.lua'),
      'not Lua'
    );

    expectFailure(
      await runBuild([SANDY_FILE, '--profile', profileDirectory]),
      'tilemaker exited'
    );
  });
});

describe('an interrupted build', () => {
  it('keeps the old output and leaves no temporary file', async () => {
    const { child, dataDirectory } = startBuild([SANDY_FILE]);
    child.stdout.on('data', chunk => {
      if (String(chunk).includes('Writing tiles') && !child.killed)
        child.kill('SIGINT');
    });

    await once(child, 'close');

    expect(readDirectory(dataDirectory)).toEqual(OLD_FILES);
  });
});
