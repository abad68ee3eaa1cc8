// The files with which Android and iOS verify that the app may open our links.
import type { FastifyPluginAsync } from 'fastify';
import type { AppLinks } from '../config/environment';

const ROUTE_OPTIONS = { schema: { hide: true } };

export const appLinkRoutes: FastifyPluginAsync<AppLinks> = async (
  app,
  { android, appleAppIds }
) => {
  if (android) {
    app.get('/.well-known/assetlinks.json', ROUTE_OPTIONS, async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: android.packageName,
          sha256_cert_fingerprints: android.certificateFingerprints,
        },
      },
    ]);
  }

  if (appleAppIds) {
    app.get(
      '/.well-known/apple-app-site-association',
      ROUTE_OPTIONS,
      async () => ({
        applinks: {
          details: [
            {
              appIDs: appleAppIds,
              components: [{ '/': '/r/*' }, { '/': '/p' }, { '/': '/p/' }],
            },
          ],
        },
      })
    );
  }
};
