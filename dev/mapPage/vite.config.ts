// Builds the map page, service worker included, from the development entry.
import path from 'node:path';
import { createMapPageConfig } from '../../packages/map/vite.config';

export default createMapPageConfig({
  root: import.meta.dirname,
  outputDirectory: path.resolve(
    import.meta.dirname,
    '../../.cache/dev/mapPage'
  ),
});
