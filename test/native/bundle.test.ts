// The check that `npm run bundle` applies to the modules of each bundle.
import { expect, test } from 'vitest';
import { findDevelopmentModules } from '../../packages/mobile/scripts/findDevelopmentModules.mjs';

test('finds fakes, test helpers and tests', () => {
  const modulePaths = [
    'dev/fakes/fakeSpeech.ts',
    'test/support/renderApp.tsx',
    'packages/mobile/App.test.tsx',
  ];
  expect(findDevelopmentModules(modulePaths)).toEqual(modulePaths);
});

test("accepts the app, and a library's own dev directory", () => {
  expect(
    findDevelopmentModules([
      'packages/mobile/App.tsx',
      'node_modules/library/dev/index.js',
    ])
  ).toEqual([]);
});
