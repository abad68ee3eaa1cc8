// The map with its camera, overlays and gestures, for the app and the link page.
import type { ColorScheme, PageMessage } from '@throughline/shared';
import { createCamera, type Camera } from './camera/camera';
import { createMaps, type MapOptions } from './createMaps';
import { createDriveView, type DriveView } from './drive/driveView';
import { findTapTarget } from './gestures/findTapTarget';
import { watchPresses } from './gestures/pressGestures';
import {
  createMarkerOverlay,
  type MarkerOverlay,
} from './overlays/markerOverlay';
import { createRouteOverlay, type RouteOverlay } from './overlays/routeOverlay';
import { createStyleInputs } from './style/styleInputs';

export interface Appearance {
  colorScheme: ColorScheme;
  isMotionReduced: boolean;
}

export interface MapView {
  camera: Camera;
  markers: MarkerOverlay;
  routes: RouteOverlay;
  drive: DriveView;
  setAppearance(appearance: Appearance): void;
  /** Resolves when the first tiles are drawn. */
  whenLoaded: Promise<unknown>;
}

export async function createMapView(
  options: MapOptions,
  emit: (message: PageMessage) => void
): Promise<MapView> {
  const { leafletMap, glMap } = await createMaps(options);
  const camera = createCamera(leafletMap, glMap, {
    onViewportChange(viewport, isUserGesture) {
      emit({ type: 'viewportChanged', viewport, isUserGesture });
    },
    onGestureStart() {
      if (drive.releaseCamera()) emit({ type: 'cameraReleased' });
    },
  });
  const style = createStyleInputs(glMap);
  const routes = createRouteOverlay(glMap, style, camera.getPose);
  const drive = createDriveView(glMap, camera, routes);

  watchPresses(options.container, {
    onTap(pointPx) {
      const target = findTapTarget(glMap, pointPx);
      if (!target) emit({ type: 'mapTapped' });
      else if ('place' in target) emit({ type: 'markerTapped', ...target });
      else emit({ type: 'routeTapped', ...target });
    },
    onLongPress(pointPx) {
      const point = glMap.unproject(pointPx).wrap().toArray();
      emit({ type: 'mapLongPressed', point });
    },
  });

  return {
    camera,
    routes,
    drive,
    markers: createMarkerOverlay(style),
    whenLoaded: glMap.once('load'),
    setAppearance({ colorScheme, isMotionReduced }) {
      style.setState('colorScheme', colorScheme);
      camera.setMotionReduced(isMotionReduced);
      drive.setMotionReduced(isMotionReduced);
    },
  };
}
