// The production entry point of the map page.
import { getWebViewHost, startMapPage } from './startMapPage';

startMapPage({ geolocation: navigator.geolocation, host: getWebViewHost() });
