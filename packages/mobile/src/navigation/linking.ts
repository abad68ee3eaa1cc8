// The linking config. Each link becomes a parameter of the Home screen, which
// opens it once the map has loaded.
import type { LinkingOptions } from '@react-navigation/native';
import { APP_LINK_SCHEME, parseDeepLink } from '@throughline/shared';
import type { PlatformServices } from '../services/platform';
import type { IncomingLink, RootParamList } from './types';

const APP_LINK_PREFIX = `${APP_LINK_SCHEME}://`;

/** `path` is a link without its prefix, or a whole `geo:` URI. */
function parseLinkPath(path: string): IncomingLink | undefined {
  const isAppRoot = /^\/?(\?|$)/.test(path);
  if (isAppRoot) return undefined;
  return (
    parseDeepLink(/^geo:/i.test(path) ? path : APP_LINK_PREFIX + path) ?? {
      type: 'invalid',
    }
  );
}

export function createLinking({
  serverUrl,
  linking,
}: PlatformServices): LinkingOptions<RootParamList> {
  return {
    // The empty prefix passes every other URL on whole.
    prefixes: [serverUrl, APP_LINK_PREFIX, ''],
    getInitialURL: linking.getInitialUrl,
    subscribe: linking.subscribe,
    getStateFromPath(path) {
      const link = parseLinkPath(path);
      return link && { routes: [{ name: 'Home', params: { link } }] };
    },
    getActionFromState: ({ routes: [home] }) => ({
      type: 'NAVIGATE',
      payload: { name: 'Home', params: home?.params, pop: true },
    }),
  };
}
