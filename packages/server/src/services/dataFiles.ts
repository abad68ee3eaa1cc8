// The names of the files that `data:build` writes into the data directory.
export const TILE_FILE_NAME = 'tiles.mbtiles';
export const BUSINESS_INDEX_FILE_NAME = 'businesses.sqlite';
