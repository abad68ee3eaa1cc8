// Builds the preview: the frame with its controls (index.html), the screen
// alone for tests (screen.html), and the app that both hold (app.html).
import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { PREVIEW_PATH } from '../devServer/previewApi';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

/**
 * React Navigation's browser variant takes links from the address bar and
 * ignores the app's linking config. This selects the variant that a phone runs.
 */
const phoneLinkingPlugin: Plugin = {
  name: 'phone-linking',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^\.\/useLinking$/ },
    handler(source, importer) {
      return this.resolve(`${source}.native`, importer);
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  base: PREVIEW_PATH,
  plugins: [react(), phoneLinkingPlugin],
  define: { __DEV__: false, global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    // The libraries ship their browser implementations as `.web` files.
    extensions: [...EXTENSIONS.map(name => `.web${name}`), ...EXTENSIONS],
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'screen.html', 'app.html'].map(name =>
        path.join(import.meta.dirname, name)
      ),
    },
  },
});
