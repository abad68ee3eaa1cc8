// Prints the guidance events of a recorded drive, one JSON object a line.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { mapOsrmResponse } from '../../packages/server/src/services/routing/mapOsrmResponse';
import { parseTrace } from '../replay/parseTrace';
import { replayFixes } from '../replay/replayFixes';

const USAGE = 'Usage: npm run replay -- ROUTE.json TRACE.csv [--offline]';
const OUTPUT_FIELDS = ['timestampMs', 'fixIndex', 'type', 'text', 'stepIndex'];

function parseFile<Result>(
  file: string,
  parse: (content: Buffer) => Result
): Result {
  try {
    // npm runs scripts in the project's root; INIT_CWD is where it was called.
    return parse(readFileSync(path.resolve(process.env.INIT_CWD ?? '.', file)));
  } catch (error) {
    throw new Error(`${file}: ${(error as Error).message}`, { cause: error });
  }
}

function runReplay(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { offline: { type: 'boolean', default: false } },
  });
  const [routeFile, traceFile] = positionals;
  if (!routeFile || !traceFile || positionals.length > 2)
    throw new Error(USAGE);

  const [route] = parseFile(routeFile, content =>
    mapOsrmResponse(JSON.parse(new TextDecoder().decode(content)))
  );
  const fixes = parseFile(traceFile, parseTrace);
  for (const event of replayFixes(route!, fixes, { isOnline: !values.offline })
    .events) {
    if (event.type !== 'stopReached')
      console.log(JSON.stringify(event, OUTPUT_FIELDS));
  }
}

try {
  runReplay();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
