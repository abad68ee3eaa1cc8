// Prepares the sample region's data directory, and reuses it until the code that
// produces it changes.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { withWorkDirectory } from '../../packages/server/src/services/tileBuild/buildDataDirectory';
import { generateRegion } from './generateRegion';
import { LANDMARKS, type Landmarks } from './landmarks';
import type { SampleRegion } from './types';
import { writeRegionData } from './writeRegionData';

export { generateRegion, LANDMARKS };
export type { Landmark, SampleRegion } from './types';
export type { Landmarks };

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const DEFAULT_CACHE_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  '.cache/sampleRegion'
);
const SOURCE_DIRECTORIES = [
  'dev/sampleRegion',
  'packages/server/src/services/businesses',
  'packages/server/src/services/tileBuild',
];
const SOURCE_FILES = ['packages/shared/src/tileSchema.ts'];

export interface PreparedSampleRegion {
  dataDirectory: string;
  region: SampleRegion;
  landmarks: Landmarks;
}

export async function prepareSampleRegion(
  cacheDirectory = DEFAULT_CACHE_DIRECTORY
): Promise<PreparedSampleRegion> {
  const region = generateRegion();
  const dataDirectory = path.join(cacheDirectory, await hashSources());
  if (!existsSync(dataDirectory)) {
    await withWorkDirectory(cacheDirectory, async workDirectory => {
      const outputDirectory = path.join(workDirectory, 'data');
      await mkdir(outputDirectory);
      await writeRegionData(region, outputDirectory);
      await rename(outputDirectory, dataDirectory).catch(error => {
        // Another process finished first, with the same data.
        if (!existsSync(dataDirectory)) throw error;
      });
    });
  }
  return { dataDirectory, region, landmarks: LANDMARKS };
}

async function hashSources(): Promise<string> {
  const files = SOURCE_FILES.map(file => path.join(ROOT_DIRECTORY, file));
  for (const relativePath of SOURCE_DIRECTORIES) {
    const directory = path.join(ROOT_DIRECTORY, relativePath);
    const names = await readdir(directory, { recursive: true });
    const sourceNames = names.filter(name => /(?<!\.test)\.ts$/.test(name));
    files.push(...sourceNames.sort().map(name => path.join(directory, name)));
  }
  const hash = createHash('sha256');
  for (const file of files) hash.update(await readFile(file));
  return hash.digest('hex').slice(0, 16);
}
