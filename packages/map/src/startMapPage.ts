// Starts the page: inside the app if there is a host, otherwise as a web page.
import './configureZod';
import 'leaflet/dist/leaflet.css';
import './page.css';
import type { Host } from './bridge/host';
import type { GeolocationSource } from './bridge/positionWatch';
import { startEmbeddedPage } from './bridge/startEmbeddedPage';
import { startLinkPage } from './linkPage/startLinkPage';

export { getWebViewHost, type Host } from './bridge/host';
export type { GeolocationSource } from './bridge/positionWatch';

export interface MapPageDependencies {
  geolocation: GeolocationSource;
  host: Host | null;
}

export function startMapPage({ geolocation, host }: MapPageDependencies): void {
  const container = document.createElement('div');
  container.className = 'map';
  document.body.append(container);
  void (host
    ? startEmbeddedPage(container, host, geolocation)
    : startLinkPage(container));
}
