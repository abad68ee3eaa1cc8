// Builds the service worker, and lists the page's assets in its HTML.
import { fileURLToPath } from 'node:url';
import { build, type Plugin, type Rolldown } from 'vite';
import {
  ASSET_LIST_ELEMENT_ID,
  ASSET_PATH_PREFIX,
  SERVICE_WORKER_FILE_NAME,
} from './pageCache';

const SERVICE_WORKER_URL = new URL('serviceWorker.ts', import.meta.url);

export function offlineRecoveryPlugin(): Plugin {
  return {
    name: 'offline-recovery',
    apply: 'build',
    enforce: 'post',

    async generateBundle(_options, bundle) {
      const assetPaths = Object.keys(bundle)
        .map(fileName => `/${fileName}`)
        .filter(path => path.startsWith(ASSET_PATH_PREFIX))
        .filter(path => !/\.(map|br|gz)$/.test(path))
        .sort();
      const assetList = `<script type="application/json" id="${ASSET_LIST_ELEMENT_ID}">${JSON.stringify(assetPaths)}</script>`;
      const page = bundle['index.html'] as Rolldown.OutputAsset;
      page.source = String(page.source).replace(
        '</head>',
        `${assetList}</head>`
      );

      this.emitFile({
        type: 'asset',
        fileName: SERVICE_WORKER_FILE_NAME,
        source: await buildServiceWorker(),
      });
    },
  };
}

/** A separate build, since a classic worker cannot import the page's chunks. */
async function buildServiceWorker(): Promise<string> {
  const { output } = (await build({
    configFile: false,
    publicDir: false,
    logLevel: 'warn',
    build: {
      write: false,
      rolldownOptions: {
        input: fileURLToPath(SERVICE_WORKER_URL),
        output: { format: 'iife' },
        // Leaves out the schemas of the shared package, and with them zod.
        treeshake: { moduleSideEffects: false },
      },
    },
  })) as Rolldown.RolldownOutput;
  return output[0].code;
}
