// The data and the global state that the page feeds to the style. A phone can
// take the WebGL context away, for example during a call. MapLibre then has no
// style until the context returns, so the inputs are kept and applied again.
import type { Feature } from 'geojson';
import type { GeoJSONSource, Map as GlMap } from 'maplibre-gl';
import type { GlobalState, OverlaySourceId } from './buildStyle';

export interface StyleInputs {
  setFeatures(sourceId: OverlaySourceId, features: Feature[]): void;
  /** Does nothing if the value is unchanged. */
  setState<Name extends keyof GlobalState>(
    name: Name,
    value: GlobalState[Name]
  ): void;
}

/** The style of `glMap` must be loaded. */
export function createStyleInputs(glMap: GlMap): StyleInputs {
  const featuresBySource = new Map<OverlaySourceId, Feature[]>();
  const valuesByName = new Map<string, unknown>();
  let isStyleLoaded = true;

  function applyFeatures(features: Feature[], sourceId: string): void {
    void glMap
      .getSource<GeoJSONSource>(sourceId)!
      .setData({ type: 'FeatureCollection', features });
  }

  function applyState(value: unknown, name: string): void {
    glMap.setGlobalStateProperty(name, value);
  }

  glMap.on('webglcontextlost', () => {
    isStyleLoaded = false;
  });
  glMap.on('style.load', () => {
    isStyleLoaded = true;
    featuresBySource.forEach(applyFeatures);
    valuesByName.forEach(applyState);
  });

  return {
    setFeatures(sourceId, features) {
      featuresBySource.set(sourceId, features);
      if (isStyleLoaded) applyFeatures(features, sourceId);
    },
    setState(name, value) {
      if (valuesByName.get(name) === value) return;
      valuesByName.set(name, value);
      if (isStyleLoaded) applyState(value, name);
    },
  };
}
