// The check that `npm run bundle` applies to the modules of each bundle.
import { expect, test } from 'vitest';
import { findDevelopmentModules } from '../../packages/mobile/scripts/findDevelopmentModules.mjs';

const ROOT_DIRECTORY = '/home/dev/throughline';

function checkModules(relativePaths) {
  const modulePaths = relativePaths.map(file => `${ROOT_DIRECTORY}/${file}`);
  return findDevelopmentModules(modulePaths, ROOT_DIRECTORY);
}

test('finds fakes, test helpers and tests', () => {
  const files = [
    'dev/fakes/fakeSpeech.ts',
    'test/support/renderApp.tsx',
    'packages/mobile/App.test.tsx',
  ];
  expect(checkModules(files)).toEqual(files);
});

test("accepts the app, and a library's own dev directory", () => {
  expect(
    checkModules([
      'packages/mobile/App.tsx',
      'node_modules/library/dev/index.js',
    ])
  ).toEqual([]);
});
