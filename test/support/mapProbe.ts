// Reads the map of a page under test. The page exposes nothing for tests, so
// the probe finds the map through Leaflet's own global and its plugin hook.
import type { LonLat } from '@throughline/shared';
import type * as Leaflet from 'leaflet';
import type { Map as MapLibreMap } from 'maplibre-gl';
import type { Frame } from 'playwright-core';

declare global {
  interface Window {
    /** Undefined until the page has created its maps. */
    probedMaps?: { leaflet: Leaflet.Map; mapLibre: MapLibreMap };
  }
}

export interface RenderedFeature {
  layerId: string;
  sourceLayer: string | undefined;
  properties: Record<string, unknown>;
}

/** Runs in the browser, before the page's scripts. */
export function installMapProbe(): void {
  function probeMap(this: Leaflet.Map): void {
    this.on('layeradd', ({ layer }) => {
      if ('getMaplibreMap' in layer) {
        const mapLibre = (layer.getMaplibreMap as () => MapLibreMap)();
        window.probedMaps = { leaflet: this, mapLibre };
      }
    });
  }
  Object.defineProperty(window, 'L', {
    configurable: true,
    set(leaflet: typeof Leaflet) {
      leaflet.Map.addInitHook(probeMap);
      Object.defineProperty(window, 'L', { value: leaflet, writable: true });
    },
  });
}

const POLL_INTERVAL_MS = 100;
/** Longer than the pause between two camera animations, or a label's fade. */
const STABLE_DURATION_MS = 400;

export class MapProbe {
  /** Called each time, since a reload or a force-stop replaces the frame. */
  constructor(readonly getFrame: () => Promise<Frame>) {}

  /** Waits until the camera is at rest and every visible tile is drawn. */
  async waitUntilDrawn(): Promise<void> {
    const frame = await this.getFrame();
    const history = await frame.evaluateHandle(() => ({
      camera: '',
      sinceMs: 0,
    }));
    await frame.waitForFunction(
      ({ history, stableDurationMs }) => {
        const map = window.probedMaps?.mapLibre;
        const camera = map?.loaded()
          ? [...map.getCenter().toArray(), map.getZoom(), map.getBearing()]
              .map(value => value.toFixed(5))
              .join()
          : '';
        if (camera === '' || camera !== history.camera) {
          history.camera = camera;
          history.sinceMs = performance.now();
        }
        return performance.now() - history.sinceMs >= stableDurationMs;
      },
      { history, stableDurationMs: STABLE_DURATION_MS },
      { polling: POLL_INTERVAL_MS }
    );
    // Label placement continues over several frames after the tiles load.
    await frame.waitForFunction(() => {
      const map = window.probedMaps!.mapLibre;
      map.triggerRepaint();
      return new Promise(resolve => map.once('idle', () => resolve(true)));
    });
  }

  /** Moves the browsing camera without animation. `zoom` is a Leaflet zoom. */
  async setView([lon, lat]: LonLat, zoom: number): Promise<void> {
    const frame = await this.getFrame();
    await frame.waitForFunction(() => window.probedMaps !== undefined);
    await frame.evaluate(
      view => {
        window.probedMaps!.leaflet.setView(view, view.zoom, { animate: false });
      },
      { lat, lng: lon, zoom }
    );
    await this.waitUntilDrawn();
  }

  /** The position of `point` in the viewport, for `page.mouse`. */
  async projectPoint(point: LonLat): Promise<{ x: number; y: number }> {
    const frame = await this.getFrame();
    return frame.evaluate(lonLat => {
      const map = window.probedMaps!.mapLibre;
      const { x, y } = map.project(lonLat);
      const { left, top } = map.getCanvas().getBoundingClientRect();
      return { x: left + x, y: top + y };
    }, point);
  }

  async getRenderedFeatures(): Promise<RenderedFeature[]> {
    const frame = await this.getFrame();
    return frame.evaluate(() =>
      window.probedMaps!.mapLibre.queryRenderedFeatures().map(feature => ({
        layerId: feature.layer.id,
        sourceLayer: feature.sourceLayer,
        properties: feature.properties,
      }))
    );
  }
}
