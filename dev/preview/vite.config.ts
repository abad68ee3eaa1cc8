// Builds the preview: the frame with its controls (index.html), the screen
// alone for tests (screen.html), and the app that both hold (app.html).
import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { PREVIEW_PATH } from '../devServer/previewApi';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  base: PREVIEW_PATH,
  plugins: [react()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    // Metro's order: the libraries' platform files, then their shared ones.
    extensions: ['.web', '.native', ''].flatMap(platform =>
      EXTENSIONS.map(extension => platform + extension)
    ),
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
}));
