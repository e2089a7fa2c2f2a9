import { INVITATION_PATH, PAGE_PATHS } from '@rackmates/core/models/linkPaths';
import type { Config } from '../../../infrastructure/config';

const APP_PATH_PATTERNS = [INVITATION_PATH.replace(':token', '*'), PAGE_PATHS.signInLink];

/** Returns, by path, the JSON with which iOS and Android verify that the app may open the server's links. */
export function buildAssociationFiles({
  appleAppId,
  androidPackage,
  androidCertFingerprints,
}: Config): Record<string, object> {
  const components = APP_PATH_PATTERNS.map((pattern) => ({ '/': pattern }));
  const androidStatement = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: androidPackage,
      sha256_cert_fingerprints: androidCertFingerprints,
    },
  };
  return {
    '/.well-known/apple-app-site-association': {
      applinks: { details: appleAppId ? [{ appIDs: [appleAppId], components }] : [] },
    },
    '/.well-known/assetlinks.json': androidCertFingerprints.length > 0 ? [androidStatement] : [],
  };
}
