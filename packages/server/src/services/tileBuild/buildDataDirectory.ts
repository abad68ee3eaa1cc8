// Builds the tiles and the business index from an OpenStreetMap extract.
import { rmSync } from 'node:fs';
import { mkdir, mkdtemp, rename } from 'node:fs/promises';
import path from 'node:path';
import {
  importBusinesses,
  openBusinessIndex,
  readBusinessFeatures,
} from '../businesses';
import { BUSINESS_INDEX_FILE_NAME, TILE_FILE_NAME } from '../dataFiles';
import { openBaseMap, type BaseMap } from './baseMap';
import { inspectExtract } from './inspectExtract';
import { repairExtract } from './repairExtract';
import { checkTilemaker, runTilemaker } from './tilemaker';
import { writeTileFile } from './writeTileFile';

const ATTRIBUTION = '© OpenMapTiles © OpenStreetMap contributors';

export interface DataBuildOptions {
  extractFile: string;
  dataDirectory: string;
  /** The directory of tilemaker's OpenMapTiles profile. */
  profileDirectory: string;
  /** A base map made by Planetiler, to use instead of running tilemaker. */
  baseMapFile?: string;
  onProgress(stage: string, percent?: number): void;
}

/** Changes no file in `dataDirectory` unless the whole build succeeds. */
export async function buildDataDirectory(
  options: DataBuildOptions
): Promise<{ businessCount: number }> {
  const { dataDirectory, profileDirectory, onProgress } = options;
  let baseMap: BaseMap | undefined;
  if (options.baseMapFile) baseMap = openBaseMap(options.baseMapFile, true);
  else await checkTilemaker(profileDirectory);

  onProgress('Checking the extract');
  const { bounds } = await inspectExtract(options.extractFile);

  return withWorkDirectory(dataDirectory, async workDirectory => {
    const extractFile = await repairExtract(options.extractFile, workDirectory);
    const businessIndexFile = path.join(
      workDirectory,
      BUSINESS_INDEX_FILE_NAME
    );
    onProgress('Importing businesses');
    const { businessCount } = await importBusinesses(
      readBusinessFeatures(extractFile),
      businessIndexFile
    );

    baseMap ??= await runTilemaker({
      extractFile,
      bounds,
      profileDirectory,
      outputFile: path.join(workDirectory, 'base.mbtiles'),
      onProgress: percent => onProgress('Running tilemaker', percent),
    });

    const businessIndex = openBusinessIndex(businessIndexFile);
    try {
      await writeTileFile({
        baseMap,
        businessIndex,
        attribution: ATTRIBUTION,
        outputFile: path.join(workDirectory, TILE_FILE_NAME),
        onProgress: percent => onProgress('Writing tiles', percent),
      });
    } finally {
      businessIndex.close();
    }

    for (const fileName of [TILE_FILE_NAME, BUSINESS_INDEX_FILE_NAME]) {
      await rename(
        path.join(workDirectory, fileName),
        path.join(dataDirectory, fileName)
      );
    }
    return { businessCount };
  });
}

/**
 * Runs `action` with a temporary directory inside `parentDirectory`, so that a
 * rename from one to the other stays on one file system and is atomic.
 */
export async function withWorkDirectory<Result>(
  parentDirectory: string,
  action: (workDirectory: string) => Promise<Result>
): Promise<Result> {
  await mkdir(parentDirectory, { recursive: true });
  const workDirectory = await mkdtemp(path.join(parentDirectory, '.build-'));
  const removeWorkDirectory = (): void =>
    rmSync(workDirectory, { recursive: true, force: true });
  process.once('exit', removeWorkDirectory);
  try {
    return await action(workDirectory);
  } finally {
    process.off('exit', removeWorkDirectory);
    removeWorkDirectory();
  }
}
