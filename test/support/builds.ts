// Builds the pages that browser tests load, each at most once per run.
import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import retry from 'p-retry';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const VITE_COMMAND = path.join(ROOT_DIRECTORY, 'node_modules/.bin/vite');

/** Vite refuses to build while another process is building the same project. */
const WAIT_FOR_OTHER_BUILD = {
  shouldRetry: (error: Error) => error.message.includes('another Vite build'),
  retries: 60,
  minTimeout: 3000,
  factor: 1,
};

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
  await retry(
    () =>
      promisify(execFile)(
        VITE_COMMAND,
        [
          'build',
          '--config',
          CONFIG_FILES[target],
          '--outDir',
          partialDirectory,
        ],
        { cwd: ROOT_DIRECTORY, env: { ...process.env, NODE_ENV: 'production' } }
      ),
    WAIT_FOR_OTHER_BUILD
  );
  await rename(partialDirectory, outputDirectory);
  return outputDirectory;
}
