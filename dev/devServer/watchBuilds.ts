// Builds the map page and the preview, and again whenever a source changes.
import path from 'node:path';
import { build, type Rolldown } from 'vite';

const DEV_DIRECTORY = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.resolve(DEV_DIRECTORY, '../.cache/dev');

/** Resolves after the first builds. A later failure only prints its error. */
export async function watchBuilds(): Promise<{
  pageDirectory: string;
  previewDirectory: string;
}> {
  const [pageDirectory, previewDirectory] = await Promise.all([
    watchBuild('mapPage'),
    watchBuild('preview'),
  ]);
  return { pageDirectory, previewDirectory };
}

async function watchBuild(name: string): Promise<string> {
  const outDir = path.join(OUTPUT_DIRECTORY, name);
  const watcher = (await build({
    configFile: path.join(DEV_DIRECTORY, name, 'vite.config.ts'),
    logLevel: 'warn',
    build: { outDir, emptyOutDir: true, watch: {} },
  })) as Rolldown.RolldownWatcher;

  await new Promise<void>((resolve, reject) => {
    watcher.on('event', event => {
      if (event.code === 'BUNDLE_END') resolve();
      if (event.code === 'ERROR') reject(event.error);
    });
  });
  watcher.on('event', event => {
    if (event.code === 'BUNDLE_END') console.log(`Rebuilt ${name}; reload.`);
  });
  return outDir;
}
