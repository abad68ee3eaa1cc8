// Creates the Leaflet map, which owns gestures, and its MapLibre layer, which
// draws the tiles.
import { maplibreGL } from '@maplibre/maplibre-gl-leaflet';
import type { ColorScheme } from '@throughline/shared';
import {
  map as createLeafletMap,
  type Map as LeafletMap,
  type MapOptions as LeafletOptions,
} from 'leaflet';
import {
  addProtocol,
  prewarm,
  setWorkerCount,
  setWorkerUrl,
  type Map as GlMap,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import type { ServerConnection } from './api';
import { createTileLoader, TILE_PROTOCOL, type Corridor } from './corridor';
import { registerImages } from './images/registerImages';
import { buildStyle, VECTOR_SOURCE_IDS } from './style/buildStyle';

export interface MapOptions {
  container: HTMLElement;
  colorScheme: ColorScheme;
  connection: ServerConnection;
  corridor: Corridor;
}

const LEAFLET_OPTIONS: LeafletOptions = {
  center: [39, -96],
  zoom: 3,
  minZoom: 2,
  maxZoom: 20,
  zoomSnap: 0,
  // Wide enough for Guam and the Aleutian Islands on either side.
  maxBounds: [
    [-85, -360],
    [85, 360],
  ],
  maxBoundsViscosity: 1,
  bounceAtZoomLimits: false,
  // Leaflet would scale the canvas; the camera animates the vector map instead.
  zoomAnimation: false,
  doubleClickZoom: false,
  wheelDebounceTime: 10,
  wheelPxPerZoomLevel: 100,
  tapHold: false,
  boxZoom: false,
  zoomControl: false,
  attributionControl: false,
};

const GL_LAYER_OPTIONS = {
  // The canvas is exactly the screen, so both maps share screen coordinates.
  padding: 0,
  updateInterval: 0,
  attributionControl: false,
  // A unit test validates the style.
  validateStyle: false,
  // The worker would keep a sliced "Not cached" tile after a reconnection.
  zoomLevelsToOverscale: undefined,
} as const;

/** Resolves when the style accepts data, which needs no request. */
export async function createMaps({
  container,
  colorScheme,
  connection,
  corridor,
}: MapOptions): Promise<{ leafletMap: LeafletMap; glMap: GlMap }> {
  setWorkerUrl(workerUrl);
  // In WebKit a second worker bypasses the service worker.
  setWorkerCount(1);
  // The worker and the fonts would otherwise load one after the other.
  prewarm();
  document.fonts.forEach(font => void font.load().catch(() => undefined));

  const leafletMap = createLeafletMap(container, LEAFLET_OPTIONS);
  const glMap = maplibreGL({
    ...GL_LAYER_OPTIONS,
    style: buildStyle(colorScheme),
  })
    .addTo(leafletMap)
    .getMaplibreMap();
  // The sources are absent while the WebGL context is lost.
  const reloadTiles = (): void =>
    VECTOR_SOURCE_IDS.filter(sourceId => glMap.getSource(sourceId)).forEach(
      sourceId => glMap.refreshTiles(sourceId)
    );
  addProtocol(
    TILE_PROTOCOL,
    createTileLoader({ connection, corridor, reloadTiles })
  );
  registerImages(glMap);

  await glMap.once('style.load');
  return { leafletMap, glMap };
}
