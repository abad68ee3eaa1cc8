// `npm run data:build`: tiles and the business index, into DATA_DIRECTORY.
import { constants } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildDataDirectory } from '../services/tileBuild/buildDataDirectory';
import { DEFAULT_PROFILE_DIRECTORY } from '../services/tileBuild/tilemaker';

const USAGE =
  'Usage: npm run data:build -- FILE.osm.pbf [--base-map FILE.mbtiles] [--profile DIRECTORY]';
const PROGRESS_INCREMENT_PERCENT = 10;

/** npm runs a script in the package root; INIT_CWD is where it was typed. */
function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

/** Prints a line at the start of each stage and at each increment. */
function createProgressPrinter(): (stage: string, percent?: number) => void {
  let printedStage = '';
  let printedPercent = 0;
  return (stage, percent = 0) => {
    const roundedPercent = percent - (percent % PROGRESS_INCREMENT_PERCENT);
    if (stage === printedStage && roundedPercent <= printedPercent) return;
    printedStage = stage;
    printedPercent = roundedPercent;
    const elapsed = `${Math.round(process.uptime())} s`.padStart(7);
    const suffix = roundedPercent > 0 ? ` ${roundedPercent}%` : '';
    console.log(`${elapsed}  ${stage}${suffix}`);
  };
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'base-map': { type: 'string' },
      profile: { type: 'string', default: DEFAULT_PROFILE_DIRECTORY },
    },
  });
  const [extractFile] = positionals;
  if (!extractFile || positionals.length > 1) {
    throw new Error(
      `expected one extract, received ${positionals.length}\n${USAGE}`
    );
  }

  const dataDirectory = path.resolve(process.env.DATA_DIRECTORY || 'data');
  const { businessCount } = await buildDataDirectory({
    extractFile: resolveArgumentPath(extractFile),
    dataDirectory,
    profileDirectory: resolveArgumentPath(values.profile),
    baseMapFile: values['base-map'] && resolveArgumentPath(values['base-map']),
    onProgress: createProgressPrinter(),
  });
  console.log(
    `Wrote tiles and ${businessCount} businesses to ${dataDirectory}`
  );
}

// Exiting explicitly runs the handler that removes the temporary files.
for (const signalName of ['SIGINT', 'SIGTERM'] as const) {
  process.once(signalName, () =>
    process.exit(128 + constants.signals[signalName])
  );
}

try {
  await runCommand();
} catch (error) {
  console.error(`data:build failed: ${(error as Error).message}`);
  process.exitCode = 1;
}
