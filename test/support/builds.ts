// Builds the pages that browser tests load, each at most once per run.
import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const VITE_COMMAND = path.join(ROOT_DIRECTORY, 'node_modules/.bin/vite');

const CONFIG_FILES = {
  productionPage: 'packages/map/vite.config.ts',
  devPage: 'dev/mapPage/vite.config.ts',
  preview: 'dev/preview/vite.config.ts',
};

/**
 * Returns this run's temporary directory. Vitest's global setup creates it, so
 * that all test files share it; a script creates it on first use.
 */
export function getRunDirectory(): string {
  if (!process.env.TEST_RUN_DIRECTORY) {
    const directory = mkdtempSync(path.join(tmpdir(), 'throughline-test-'));
    process.once('exit', () => rmSync(directory, { recursive: true }));
    process.env.TEST_RUN_DIRECTORY = directory;
  }
  return process.env.TEST_RUN_DIRECTORY;
}

/** Returns the output directory. */
export async function ensureBuild(
  target: keyof typeof CONFIG_FILES
): Promise<string> {
  const outputDirectory = path.join(getRunDirectory(), target);
  if (existsSync(outputDirectory)) return outputDirectory;

  // A child process, since Vitest's NODE_ENV would select React's slow build.
  const partialDirectory = mkdtempSync(`${outputDirectory}-`);
  await promisify(execFile)(
    VITE_COMMAND,
    ['build', '--config', CONFIG_FILES[target], '--outDir', partialDirectory],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, NODE_ENV: 'production' } }
  );
  await rename(partialDirectory, outputDirectory);
  return outputDirectory;
}
