import { sendRequest } from '@trail-camera/test/server/requests';
import { createTestServer, type TestServer } from '@trail-camera/test/server/testServer';

const appLinks = {
  iosAppIds: ['TEAMID1234.example.trailcamera'],
  androidPackageName: 'example.trailcamera',
  androidCertificateFingerprints: ['AB:CD'],
};

let server: TestServer;
beforeEach(async () => {
  server = await createTestServer({ settings: { appLinks } });
});

test('tells iOS which paths open the app', async () => {
  const { body } = await sendRequest(server, null, 'GET', '/.well-known/apple-app-site-association');

  expect(body.applinks.details).toEqual([
    {
      appIDs: appLinks.iosAppIds,
      components: expect.arrayContaining([
        { '/': '/invite/*' },
        { '/': '/sign-in/*' },
        { '/': '/picture/*' },
      ]),
    },
  ]);
});

test('tells Android which package opens the links', async () => {
  const { body } = await sendRequest(server, null, 'GET', '/.well-known/assetlinks.json');

  expect(body).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'example.trailcamera',
        sha256_cert_fingerprints: ['AB:CD'],
      },
    },
  ]);
});

test.each(['invite/abc', 'sign-in/abc', 'verify-email/abc', 'picture/abc', 'export'])(
  'the page at %s offers to open the app',
  async (path) => {
    const { body } = await sendRequest(server, null, 'GET', `/${path}`);

    expect(body).toContain(`href="trailcamera://${path}"`);
  },
);

test("the page uses the first of the browser's languages that it has", async () => {
  const headers = { 'accept-language': 'pl-PL,pl;q=0.9,de;q=0.8,en;q=0.7' };

  const { body } = await sendRequest(server, null, 'GET', '/invite/abc', undefined, headers);

  expect(body).toContain('App öffnen');
});
