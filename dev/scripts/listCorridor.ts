// Prints the corridor of the first route in an OSRM response file: one z/x/y
// tile address a line, in the page's download order.
import { readFileSync } from 'node:fs';
import { measureLine } from '@throughline/shared';
import { planCorridor } from '../../packages/map/src/corridor/planCorridor';
import { mapOsrmResponse } from '../../packages/server/src/services/routing/mapOsrmResponse';

const [routeFile, ...extraArguments] = process.argv.slice(2);
if (!routeFile || extraArguments.length > 0) {
  console.error('Usage: npm run corridor:list -- ROUTE.json');
  process.exit(2);
}

try {
  // TextDecoder removes a byte order mark.
  const json = new TextDecoder().decode(readFileSync(routeFile));
  const [route] = mapOsrmResponse(JSON.parse(json));
  const { tiles } = planCorridor(measureLine(route!.geometry), 0);
  console.log(tiles.map(({ key }) => key).join('\n'));
} catch (error) {
  console.error(`${routeFile}: ${(error as Error).message}`);
  process.exitCode = 1;
}
