// Streams the features that the business index needs from an OSM extract.
import { createReadStream } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { runTool } from '../tileBuild/runTool';
import { STREET_HIGHWAY_VALUES, TOWN_KINDS } from './gazetteerWriter';
import { KIND_TAGS } from './kinds';
import type { OsmFeature } from './types';

const STREET_FILTER = `highway=${STREET_HIGHWAY_VALUES.join(',')}`;
const TAG_FILTERS = [
  ...KIND_TAGS.map(tag => `nwr/${tag}`),
  `n/place=${[...TOWN_KINDS.keys()].join(',')}`,
  `w/${STREET_FILTER}`,
];

/** A closed way is a line if it is a street, and an area otherwise. */
const EXPORT_CONFIGURATION = {
  attributes: { type: true, id: true },
  linear_tags: [STREET_FILTER],
  area_tags: null,
  format_options: { print_record_separator: false },
};

/** osmium skips a way or a relation whose nodes are missing from the extract. */
export async function* readBusinessFeatures(
  extractFile: string
): AsyncIterable<OsmFeature> {
  const directory = await mkdtemp(path.join(tmpdir(), 'throughline-'));
  const filteredFile = path.join(directory, 'filtered.osm.pbf');
  const configurationFile = path.join(directory, 'export.json');
  const featureFile = path.join(directory, 'features.geojsonseq');
  try {
    await runTool('osmium', [
      'tags-filter',
      '--remove-tags',
      `--output=${filteredFile}`,
      path.resolve(extractFile),
      ...TAG_FILTERS,
    ]);
    await writeFile(configurationFile, JSON.stringify(EXPORT_CONFIGURATION));
    await runTool('osmium', [
      'export',
      `--config=${configurationFile}`,
      // Node positions go to a file, since a country has more than memory holds.
      `--index-type=sparse_file_array,${path.join(directory, 'nodes.index')}`,
      `--output=${featureFile}`,
      filteredFile,
    ]);

    for await (const line of createInterface(createReadStream(featureFile))) {
      // An export without features is one empty line.
      if (!line) continue;
      const { geometry, properties } = JSON.parse(line);
      const { '@type': type, '@id': id, ...tags } = properties;
      yield { id: `${type[0]}${id}`, tags, geometry };
    }
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
