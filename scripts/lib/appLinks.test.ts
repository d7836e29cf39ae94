import { buildAppLinkFiles } from './appLinks';

const CONFIG = {
  ios: { bundleIdentifier: 'org.example.ward' },
  android: {
    package: 'org.example.ward',
    intentFilters: [{ action: 'VIEW', data: [{ pathPrefix: '/r/' }, { pathPrefix: '/invite/' }] }],
  },
};

test('no file is written without a signing identity', () => {
  expect(buildAppLinkFiles(CONFIG, {})).toEqual({});
});

test('iOS opens the same paths as Android', () => {
  const details = [
    {
      appIDs: ['TEAM123456.org.example.ward'],
      components: [{ '/': '/r/*' }, { '/': '/invite/*' }],
    },
  ];
  expect(buildAppLinkFiles(CONFIG, { appleTeamId: 'TEAM123456' })).toEqual({
    'apple-app-site-association': { applinks: { details } },
  });
});

test("the Android file names the package and its certificate's fingerprint", () => {
  expect(buildAppLinkFiles(CONFIG, { androidCertificateSha256: 'AB:CD' })).toMatchObject({
    'assetlinks.json': [
      { target: { package_name: 'org.example.ward', sha256_cert_fingerprints: ['AB:CD'] } },
    ],
  });
});
