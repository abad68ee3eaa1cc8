// Validates an OpenStreetMap extract with osmium and finds its bounds.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { boundingBoxSchema, type BoundingBox } from '@throughline/shared';
import { z } from 'zod';
import { runTool, ToolExitError } from './runTool';

const fileInfoSchema = z.object({
  header: z.object({ boxes: z.array(boundingBoxSchema) }),
  data: z.object({
    bbox: boundingBoxSchema.optional(),
    objects_ordered: z.boolean(),
    count: z.object({ ways: z.number() }),
  }),
});

/** Reads the whole file, so a truncated one fails before any other work. */
export async function inspectExtract(
  extractFile: string
): Promise<{ bounds: BoundingBox }> {
  if (!existsSync(extractFile)) {
    throw new Error(`${extractFile} does not exist`);
  }
  if (!extractFile.endsWith('.pbf')) {
    throw new Error(
      `${extractFile} must be a .pbf file; "osmium cat" converts other formats`
    );
  }
  const output = await runTool('osmium', [
    'fileinfo',
    '--extended',
    '--no-crc',
    '--json',
    path.resolve(extractFile),
  ]).catch((error: Error) => {
    if (!(error instanceof ToolExitError)) throw error;
    throw new Error(
      `${extractFile} is not a valid .osm.pbf file: ${error.message}`
    );
  });

  const { header, data } = fileInfoSchema.parse(JSON.parse(output));
  if (!data.bbox || data.count.ways === 0) {
    throw new Error(`${extractFile} must contain nodes and ways`);
  }
  if (!data.objects_ordered) {
    throw new Error(
      `${extractFile} must be sorted by type and id; run "osmium sort" on it`
    );
  }
  // Ways and relations that leave the extract make the data box too large.
  return { bounds: header.boxes[0] ?? data.bbox };
}
