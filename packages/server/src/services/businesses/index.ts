// The business index: its import from OpenStreetMap and its queries.
export { openBusinessIndex } from './businessIndex';
export type { BusinessIndex, BusinessTile } from './businessIndex';
export { importBusinesses } from './importBusinesses';
export { readBusinessFeatures } from './readBusinessFeatures';
export type { OsmFeature } from './types';
