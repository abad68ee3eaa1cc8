// Makes the base map with tilemaker and the OpenMapTiles profile that is
// installed with it. The Lua API differs between versions, so the profile must
// be that of the installed version.
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BoundingBox } from '@throughline/shared';
import { z } from 'zod';
import { openBaseMap, type BaseMap } from './baseMap';
import { runTool } from './runTool';

const CONFIG_FILE_NAME = 'config-openmaptiles.json';
const PROCESS_FILE_NAME = 'process-openmaptiles.lua';

/** The location in Debian's and Ubuntu's package. */
export const DEFAULT_PROFILE_DIRECTORY = '/usr/share/doc/tilemaker/examples';

/** The stock configuration starts at 12, leaving a city view without street names. */
const ARTERIAL_NAME_MIN_ZOOM = 10;

const configSchema = z.looseObject({
  layers: z.record(
    z.string(),
    z.looseObject({
      source: z.string().optional(),
      minzoom: z.number().optional(),
    })
  ),
});

export interface TilemakerOptions {
  extractFile: string;
  bounds: BoundingBox;
  profileDirectory: string;
  /** Temporary files are written beside it. */
  outputFile: string;
  onProgress?(percent: number): void;
}

export async function checkTilemaker(profileDirectory: string): Promise<void> {
  await runTool('tilemaker', ['--help']);
  for (const fileName of [CONFIG_FILE_NAME, PROCESS_FILE_NAME]) {
    if (!existsSync(path.join(profileDirectory, fileName))) {
      throw new Error(
        `${fileName} was not found in ${profileDirectory}; pass --profile with the directory of tilemaker's OpenMapTiles profile`
      );
    }
  }
}

export async function runTilemaker({
  extractFile,
  bounds,
  profileDirectory,
  outputFile,
  onProgress,
}: TilemakerOptions): Promise<BaseMap> {
  const config = await readAvailableConfig(profileDirectory);
  const arterialNames = config.layers.transportation_name_mid;
  if (arterialNames) arterialNames.minzoom = ARTERIAL_NAME_MIN_ZOOM;
  const workDirectory = path.dirname(outputFile);
  const configFile = path.join(workDirectory, CONFIG_FILE_NAME);
  await writeFile(configFile, JSON.stringify(config));

  await runTool(
    'tilemaker',
    [
      `--input=${extractFile}`,
      `--output=${outputFile}`,
      `--config=${configFile}`,
      `--process=${path.join(profileDirectory, PROCESS_FILE_NAME)}`,
      `--bbox=${bounds.join(',')}`,
      // Keeps nodes and ways on disk instead of in memory.
      `--store=${path.join(workDirectory, 'store')}`,
    ],
    chunk => {
      const percent = parseProgressPercent(chunk);
      if (percent !== null) onProgress?.(percent);
    }
  );
  return openBaseMap(outputFile, 'ocean' in config.layers);
}

/** The stock configuration, less the layers whose shapefiles are absent. */
async function readAvailableConfig(
  profileDirectory: string
): Promise<z.infer<typeof configSchema>> {
  const text = await readFile(
    path.join(profileDirectory, CONFIG_FILE_NAME),
    'utf8'
  );
  const config = configSchema.parse(JSON.parse(text));
  const availableLayers = Object.entries(config.layers).filter(
    ([, { source }]) => source === undefined || existsSync(source)
  );
  return { ...config, layers: Object.fromEntries(availableLayers) };
}

/** Counts reading the extract and writing the tiles as one half each. */
function parseProgressPercent(output: string): number | null {
  const writing = /writing tile (\d+) of (\d+) /.exec(output);
  if (writing) return 50 + (50 * Number(writing[1])) / Number(writing[2]);
  const reading = /Block (\d+)\/(\d+) /.exec(output);
  return reading ? (50 * Number(reading[1])) / Number(reading[2]) : null;
}
