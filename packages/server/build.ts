// Bundles the server and the shared workspace into dist/server.js. Registry
// packages stay in node_modules, since some have native code or data files.
import { build } from 'esbuild';
import manifest from './package.json';

await build({
  entryPoints: ['src/server.ts'],
  outfile: 'dist/server.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter(
    name => !name.startsWith('@throughline/')
  ),
  logLevel: 'info',
});
