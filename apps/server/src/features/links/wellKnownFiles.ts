import { APP_LINK_PATHS } from '@trail-camera/contract/links';
import type { Api } from '../../http/api';
import type { Settings } from '../../settings';

/** Serves the files by which iOS and Android verify that this host's links may open the app. */
export function registerWellKnownFiles(api: Api, appLinks: Settings['appLinks']): void {
  const options = { config: { isPublic: true }, schema: { hide: true } };
  const components = Object.values(APP_LINK_PATHS).map((path) => ({ '/': `/${path.replace(/:\w+/, '*')}` }));

  api.get('/.well-known/apple-app-site-association', options, () => ({
    applinks: { details: [{ appIDs: appLinks.iosAppIds, components }] },
  }));

  api.get('/.well-known/assetlinks.json', options, () => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: appLinks.androidPackageName,
        sha256_cert_fingerprints: appLinks.androidCertificateFingerprints,
      },
    },
  ]);
}
