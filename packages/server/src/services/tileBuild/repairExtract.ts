// An extract cut from a larger file has ways whose nodes are missing, and
// tilemaker aborts on them. This shortens those ways to the nodes that exist.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runTool, ToolExitError } from './runTool';

const MIN_LINE_NODE_COUNT = 2;
const MIN_RING_NODE_COUNT = 3;

/** Returns `extractFile` if it is complete, and otherwise a repaired copy. */
export async function repairExtract(
  extractFile: string,
  workDirectory: string
): Promise<string> {
  const references = await listMissingReferences(extractFile);
  if (references.length === 0) return extractFile;

  const wayIdFile = path.join(workDirectory, 'way-ids.txt');
  const wayFile = path.join(workDirectory, 'ways.opl');
  const repairedFile = path.join(workDirectory, 'repaired.osm.pbf');
  await writeFile(wayIdFile, references.map(({ wayId }) => wayId).join('\n'));
  await runTool('osmium', [
    'getid',
    `--id-file=${wayIdFile}`,
    `--output=${wayFile}`,
    extractFile,
  ]);

  const missingNodeIds = new Set(references.map(({ nodeId }) => nodeId));
  const ways = (await readFile(wayFile, 'utf8')).trimEnd().split('\n');
  const changes = ways.map(way => repairWay(way, missingNodeIds));
  await writeFile(wayFile, changes.join('\n'));
  await runTool('osmium', [
    'apply-changes',
    `--output=${repairedFile}`,
    extractFile,
    wayFile,
  ]);
  return repairedFile;
}

async function listMissingReferences(
  extractFile: string
): Promise<{ nodeId: string; wayId: string }[]> {
  let output = '';
  await runTool('osmium', ['check-refs', '--show-ids', extractFile], chunk => {
    output += chunk;
  }).catch(error => {
    // check-refs exits with code 1 when it has printed a missing reference.
    if (!(error instanceof ToolExitError) || output === '') throw error;
  });
  return [...output.matchAll(/^(n-?\d+) in (w-?\d+)$/gm)].map(match => ({
    nodeId: match[1]!,
    wayId: match[2]!,
  }));
}

/** Converts a way in osmium's OPL format to its next version, in OPL. */
export function repairWay(way: string, missingNodeIds: Set<string>): string {
  const [id, ...fields] = way.split(' ');
  const getField = (key: string): string =>
    fields.find(field => field.startsWith(key))?.slice(1) ?? '';
  const version = Number(getField('v')) + 1;
  const nodeIds = getField('N').split(',');
  const keptNodeIds =
    nodeIds[0] === nodeIds.at(-1)
      ? closeRing(nodeIds.slice(0, -1).filter(id => !missingNodeIds.has(id)))
      : findLongestRun(nodeIds, missingNodeIds);
  return keptNodeIds.length >= MIN_LINE_NODE_COUNT
    ? `${id} v${version} dV T${getField('T')} N${keptNodeIds.join(',')}`
    : `${id} v${version} dD`;
}

function closeRing(nodeIds: string[]): string[] {
  return nodeIds.length >= MIN_RING_NODE_COUNT ? [...nodeIds, nodeIds[0]!] : [];
}

/** Joining the runs on both sides of a gap would draw a road that is not there. */
function findLongestRun(
  nodeIds: string[],
  missingNodeIds: Set<string>
): string[] {
  const runs: string[][] = [[]];
  for (const nodeId of nodeIds) {
    if (missingNodeIds.has(nodeId)) runs.push([]);
    else runs.at(-1)!.push(nodeId);
  }
  return runs.reduce((longest, run) =>
    run.length > longest.length ? run : longest
  );
}
