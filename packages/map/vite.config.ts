// Builds the map page. The development preview uses the same factory with its
// own entry point.
import path from 'node:path';
import type { UserConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { offlineRecoveryPlugin } from './src/serviceWorker/vitePlugin';

export interface MapPageBuildOptions {
  /** The directory that holds `index.html`. */
  root: string;
  outputDirectory: string;
}

export function createMapPageConfig({
  root,
  outputDirectory,
}: MapPageBuildOptions): UserConfig {
  return {
    root,
    plugins: [offlineRecoveryPlugin()],
    worker: { format: 'es' },
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
      modulePreload: { polyfill: false },
      reportCompressedSize: false,
      // MapLibre alone is over 1,000 kB before compression.
      chunkSizeWarningLimit: 1600,
    },
  };
}

const pageConfig = createMapPageConfig({
  root: import.meta.dirname,
  outputDirectory: path.join(import.meta.dirname, 'dist'),
});

/** The server sends the `.br` or `.gz` file beside each file. */
export default {
  ...pageConfig,
  plugins: [
    pageConfig.plugins,
    compression({ algorithms: ['brotliCompress', 'gzip'] }),
  ],
} satisfies UserConfig;
