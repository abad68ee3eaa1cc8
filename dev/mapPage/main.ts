// The map page's entry point in development. Inside the preview it passes the
// simulated phone's geolocation; on a real phone it is the production page.
import {
  getWebViewHost,
  startMapPage,
} from '../../packages/map/src/startMapPage';

const phone = window.top?.simulatedPhone;

if (phone) {
  startMapPage({
    geolocation: phone.geolocation,
    host: { postMessage: json => window.parent.postMessage(json) },
  });
} else {
  startMapPage({
    geolocation: navigator.geolocation,
    host: getWebViewHost(),
  });
}
