// The vehicle. It is a DOM element, so moving it does not redraw the map.
import { Marker, type Map as GlMap } from 'maplibre-gl';
import type { VehicleState } from './vehicleMotion';

export interface VehicleMarker {
  /** Null removes the marker. */
  setState(state: VehicleState | null): void;
}

export function createVehicleMarker(glMap: GlMap): VehicleMarker {
  const element = document.createElement('div');
  element.className = 'vehicle';
  element.setAttribute('role', 'img');
  element.setAttribute('aria-label', 'Your vehicle');
  const marker = new Marker({
    element,
    rotationAlignment: 'map',
    pitchAlignment: 'map',
    subpixelPositioning: true,
  });

  return {
    setState(state) {
      if (!state) {
        marker.remove();
        return;
      }
      marker.setLngLat(state.point).setRotation(state.headingDeg);
      if (!element.isConnected) marker.addTo(glMap);
    },
  };
}
