/** The files through which iOS and Android learn that the app may open invite links. */
import {APPLICATION_ID} from '../../../lib/Domain/storeIdentifiers';
import type {SiteSettings} from './siteSettings';

export function buildAppleAssociation({APPLE_TEAM_ID}: SiteSettings) {
  return {
    applinks: {
      details: [
        {
          appIDs: [`${APPLE_TEAM_ID}.${APPLICATION_ID}`],
          components: [{'/': '/join'}, {'/': '/join/'}],
        },
      ],
    },
  };
}

export function buildAssetLinks({ANDROID_CERT_FINGERPRINTS}: SiteSettings) {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
      },
    },
  ];
}
