// `npm run screenshots -- [--quick] [--output DIRECTORY] [SCENE...]`: saves every
// screen and state as PNG. With DATA_DIRECTORY set, the data must be Tucson's.
import { parseArgs } from 'node:util';
import { launchBrowser } from '../../test/support';
import { SAMPLE_REGION, TUCSON } from './regions';
import { runScene, type RunOptions } from './runScene';
import { SCENES } from './scenes';

type Pass = Pick<
  RunOptions,
  'sizes' | 'colorSchemes' | 'fontScale' | 'deviceScaleFactor'
>;

const FULL_PASSES: Pass[] = [
  {
    sizes: ['regular', 'small', 'landscape'],
    colorSchemes: ['light', 'dark'],
    fontScale: 1,
    deviceScaleFactor: 2,
  },
  {
    sizes: ['regular', 'small'],
    colorSchemes: ['light'],
    fontScale: 2,
    deviceScaleFactor: 1,
  },
];
const QUICK_PASSES: Pass[] = [
  {
    sizes: ['regular'],
    colorSchemes: ['light'],
    fontScale: 1,
    deviceScaleFactor: 1,
  },
];

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    quick: { type: 'boolean', default: false },
    output: { type: 'string', default: 'screenshots' },
  },
});

const unknownName = positionals.find(name => !(name in SCENES));
if (unknownName) {
  console.error(
    `SCENE must be one of ${Object.keys(SCENES).join(', ')}, received "${unknownName}"`
  );
  process.exit(1);
}

const browser = await launchBrowser();
const region = process.env.DATA_DIRECTORY ? TUCSON : SAMPLE_REGION;
for (const [name, scene] of Object.entries(SCENES)) {
  if (positionals.length > 0 && !positionals.includes(name)) continue;
  for (const pass of values.quick ? QUICK_PASSES : FULL_PASSES) {
    console.log(`${name}, text size ${pass.fontScale * 100}%`);
    try {
      await runScene(scene, {
        ...pass,
        browser,
        region,
        outputDirectory: values.output,
      });
    } catch (error) {
      console.error(error);
      process.exitCode = 1;
    }
  }
}
await browser.close();
console.log(`The images are in ${values.output}/`);
