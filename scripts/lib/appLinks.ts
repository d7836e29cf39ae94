import type { ExpoConfig } from 'expo/config';

interface SigningIdentity {
  appleTeamId?: string;
  androidCertificateSha256?: string;
}

/** The files for /.well-known by name, for each platform whose signing identity is known. */
export function buildAppLinkFiles(
  { android, ios }: Pick<ExpoConfig, 'android' | 'ios'>,
  { appleTeamId, androidCertificateSha256 }: SigningIdentity,
): Record<string, unknown> {
  const files: Record<string, unknown> = {};
  if (appleTeamId) {
    // iOS reads the paths from this file, and Android from the app's manifest.
    const components = (android?.intentFilters ?? [])
      .flatMap(({ data }) => data ?? [])
      .map(({ pathPrefix }) => ({ '/': `${pathPrefix}*` }));
    files['apple-app-site-association'] = {
      applinks: { details: [{ appIDs: [`${appleTeamId}.${ios?.bundleIdentifier}`], components }] },
    };
  }
  if (androidCertificateSha256) {
    const target = {
      namespace: 'android_app',
      package_name: android?.package,
      sha256_cert_fingerprints: [androidCertificateSha256],
    };
    files['assetlinks.json'] = [
      { relation: ['delegate_permission/common.handle_all_urls'], target },
    ];
  }
  return files;
}
