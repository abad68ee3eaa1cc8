// The page inside the app: connects the bridge to the map, the server, the tile
// corridor and the geolocation.
import type { AppMessage, PageMessage } from '@throughline/shared';
import { createApiClient, createServerConnection } from '../api';
import { createCorridor } from '../corridor';
import { createMapView } from '../mapView';
import { enableOfflineRecovery } from '../serviceWorker/enableOfflineRecovery';
import { getSystemAppearance } from '../systemAppearance';
import { listenToApp, type Host } from './host';
import { createPositionWatch, type GeolocationSource } from './positionWatch';
import { createRequestDispatcher } from './requestDispatcher';

export async function startEmbeddedPage(
  container: HTMLElement,
  host: Host,
  geolocation: GeolocationSource
): Promise<void> {
  const send = (message: PageMessage): void =>
    host.postMessage(JSON.stringify(message));

  const connection = createServerConnection(location.origin);
  connection.subscribe(isOnline =>
    send({ type: 'connectivityChanged', isOnline })
  );
  const corridor = createCorridor({
    connection,
    cacheStorage: window.caches,
    onStatusChange: status => send({ type: 'corridorChanged', status }),
  });
  const { colorScheme } = getSystemAppearance();
  const view = await createMapView(
    { container, colorScheme, connection, corridor },
    send
  );
  const positionWatch = createPositionWatch(geolocation, {
    onFix(fix) {
      send({ type: 'positionChanged', fix });
      view.markers.setPosition(fix);
    },
    onFailure(reason) {
      send({ type: 'positionFailed', reason });
      if (reason === 'denied') view.markers.setPosition(null);
    },
  });
  const requests = createRequestDispatcher(
    {
      ...createApiClient(connection),
      findStopsAhead: corridor.findStopsAhead,
      clearCorridor: () => corridor.clear().then(() => ({})),
    },
    send
  );

  function handleMessage(message: AppMessage): void {
    switch (message.type) {
      case 'setAppearance':
        return view.setAppearance(message);
      case 'setInsets':
        return view.camera.setInsets(message.insets);
      case 'setPositionWatch':
        if (!message.isEnabled) view.markers.setPosition(null);
        return positionWatch.setEnabled(message.isEnabled);
      case 'setCategoryFilter':
        return view.markers.setCategoryFilter(message.category);
      case 'setResultMarkers':
        return view.markers.setResults(message.places);
      case 'setPin':
        return view.markers.setPin(message.place);
      case 'setRoutes':
        corridor.setRoutes(message.routes);
        view.routes.setRoutes(message.routes);
        return view.drive.refreshRoute();
      case 'setSelectedRoute':
        view.routes.selectRoute(message.routeId);
        return view.drive.refreshRoute();
      case 'setDriveProgress':
        corridor.setDriveProgress(message.progress);
        view.markers.setDriving(message.progress !== null);
        return view.drive.setProgress(message.progress);
      case 'setCameraMode':
        return view.drive.setCameraMode(message.mode);
      case 'showPoint':
        return view.camera.showPoint(message.point, message);
      case 'showBounds':
        return view.camera.showBounds(message.bbox);
      case 'cacheCorridor':
        return corridor.cacheRoute(message.routeId, message.fromDistanceM);
      case 'request':
        return void requests.runRequest(
          message.id,
          message.method,
          message.params
        );
      case 'cancelRequest':
        return requests.cancelRequest(message.id);
      default:
        return message satisfies never;
    }
  }

  listenToApp(handleMessage);
  send({ type: 'pageReady' });
  // The app assumes that a page starts online.
  if (!connection.isOnline())
    send({ type: 'connectivityChanged', isOnline: false });

  await view.whenLoaded;
  enableOfflineRecovery(connection);
}
