// Builds the map page and the preview, and again whenever a source changes.
import path from 'node:path';
import { build, mergeConfig, type Rolldown, type UserConfig } from 'vite';
import mapPageConfig from '../mapPage/vite.config';
import previewConfig from '../preview/vite.config';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../.cache/dev');

/** Resolves after the first builds. A later failure only prints its error. */
export async function watchBuilds(): Promise<{
  pageDirectory: string;
  previewDirectory: string;
}> {
  const [pageDirectory, previewDirectory] = await Promise.all([
    watchBuild('mapPage', mapPageConfig),
    watchBuild('preview', previewConfig),
  ]);
  return { pageDirectory, previewDirectory };
}

async function watchBuild(name: string, config: UserConfig): Promise<string> {
  const outDir = path.join(OUTPUT_DIRECTORY, name);
  const watcher = (await build(
    mergeConfig(config, {
      configFile: false,
      logLevel: 'warn',
      build: { outDir, emptyOutDir: true, watch: {} },
    })
  )) as Rolldown.RolldownWatcher;

  let buildCount = 0;
  return new Promise((resolve, reject) => {
    watcher.on('event', event => {
      if (event.code === 'ERROR') reject(event.error);
      if (event.code !== 'BUNDLE_END') return;
      if (++buildCount > 1) console.log(`Rebuilt ${name}; reload the browser.`);
      resolve(outDir);
    });
  });
}
