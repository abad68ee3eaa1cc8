// The page in a plain browser: a shared route, a shared pin, or only the map.
import {
  computeBoundingBox,
  parseDeepLink,
  toLonLat,
  type Place,
} from '@throughline/shared';
import { createApiClient, createServerConnection } from '../api';
import { createCorridor } from '../corridor';
import { createMapView, type MapView } from '../mapView';
import {
  getSystemAppearance,
  watchSystemAppearance,
} from '../systemAppearance';
import { buildCardContent } from './cardContent';
import { createLinkLayout } from './linkLayout';
import { loadSharedRoute, type LinkState } from './linkState';

/** Leaflet zoom. */
const PIN_ZOOM = 16.5;

function drawState(view: MapView, state: LinkState): void {
  view.markers.setPin(null);
  view.markers.setResults([]);
  if (state.type === 'pin') {
    const { lat, lon, label = '' } = state.pin;
    view.markers.setPin({ id: 'pin', name: label, lat, lon });
    view.camera.showPoint([lon, lat], { zoom: PIN_ZOOM });
  }
  if (state.type !== 'route') return;

  const { endpoints, route } = state;
  const start = toLonLat(endpoints.start);
  const end = toLonLat(endpoints.end);
  if (route) {
    const { id, geometry } = route;
    view.routes.setRoutes([{ id, geometry, start, end, label: '' }]);
    view.routes.selectRoute(id);
  } else {
    view.markers.setResults(
      Object.entries(endpoints).map(([id, { lat, lon }]): Place => ({
        id,
        name: '',
        lat,
        lon,
      }))
    );
  }
  view.camera.showBounds(
    computeBoundingBox([start, end, ...(route?.geometry ?? [])])
  );
}

export async function startLinkPage(container: HTMLElement): Promise<void> {
  container.setAttribute('role', 'region');
  container.setAttribute('aria-label', 'Map');
  const layout = createLinkLayout();
  const connection = createServerConnection(location.origin);
  const api = createApiClient(connection);
  // A visitor's browser stores no tiles.
  const corridor = createCorridor({
    connection,
    cacheStorage: undefined,
    onStatusChange: () => undefined,
  });
  const { colorScheme } = getSystemAppearance();
  const viewPromise = createMapView(
    { container, colorScheme, connection, corridor },
    () => undefined
  );

  // The card does not wait for the map, so it works without WebGL too.
  function showState(state: LinkState): void {
    layout.setCardContent(buildCardContent(state, openLink));
    void viewPromise.then(view => drawState(view, state));
  }

  function openLink(): void {
    if (location.pathname === '/') return;
    const link = parseDeepLink(location.href);
    if (link?.type === 'pin') return showState({ type: 'pin', pin: link });
    if (link?.type !== 'route') return showState({ type: 'invalid' });
    showState({ type: 'loading' });
    void loadSharedRoute(api, link.id).then(showState);
  }

  openLink();
  window.addEventListener('hashchange', openLink);
  api.checkHealth({}).then(
    ({ attribution }) => layout.setAttribution(attribution),
    () => undefined
  );

  const view = await viewPromise;
  watchSystemAppearance(view.setAppearance);
  layout.watchInsets(view.camera.setInsets);
}
