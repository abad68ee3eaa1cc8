// The extent of the tile corridor.

/** Tiles are cached, and stops ahead are complete, this far from the route. */
export const CORRIDOR_BUFFER_M = 500;
