import {Router} from 'express';
import {APP_ID} from '../appId.js';
import {assertSettings} from '../http/requireSettings.js';

/** The files by which iOS and Android learn that the app may use this site's passkeys. */
export function associationRoutes({settings}) {
  const router = Router();

  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    assertSettings(settings, ['APPLE_TEAM_ID']);
    response.json({webcredentials: {apps: [`${settings.APPLE_TEAM_ID}.${APP_ID}`]}});
  });

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    assertSettings(settings, ['ANDROID_CERT_FINGERPRINTS']);
    response.json([
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: settings.ANDROID_CERT_FINGERPRINTS,
        },
      },
    ]);
  });

  return router;
}
