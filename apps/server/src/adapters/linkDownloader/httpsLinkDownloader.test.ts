import { MAX_IMAGE_BYTES } from '@trail-camera/contract/limits';
import { startPictureHost } from '@trail-camera/test/server/pictureHost';
import { createHttpsLinkDownloader, createLinkDownloader, isPublicAddress } from './httpsLinkDownloader';

const resolveToLoopback = async () => ({ address: '127.0.0.1', family: 4 });

/** Every name resolves to the test's own server, which is the only one that a test can reach. */
async function createFixture(handleRequest, options = {}) {
  const host = await startPictureHost(handleRequest);
  const origin = `http://vendor.example:${host.port}`;
  const { downloadLink } = createLinkDownloader({
    allowedOrigins: [origin],
    resolveHost: resolveToLoopback,
    isAllowedAddress: () => true,
    ...options,
  });
  return { host, origin, downloadLink };
}

test('requests the link from the resolved address under its own host name', async () => {
  const { host, origin, downloadLink } = await createFixture((request, response) =>
    response.end(`${request.headers.host}${request.url}`),
  );

  const result = await downloadLink(`${origin}/a.jpg?key=1`);

  expect(result).toEqual({ bytes: Buffer.from(`vendor.example:${host.port}/a.jpg?key=1`) });
});

test.each(['sub.vendor.example', 'vendor.example.other.example', 'vendor.example@other.example'])(
  'requests nothing from %s',
  async (authority) => {
    const { host, downloadLink } = await createFixture((_request, response) => response.end());

    expect(await downloadLink(`http://${authority}:${host.port}/a.jpg`)).toEqual({
      failure: 'hostNotAllowed',
    });
    expect(host.requestedPaths).toEqual([]);
  },
);

test('refuses plain HTTP for an allowed host in production', async () => {
  const host = await startPictureHost((_request, response) => response.end());

  const result = await createHttpsLinkDownloader([`127.0.0.1:${host.port}`]).downloadLink(
    `${host.origin}/a.jpg`,
  );

  expect(result).toEqual({ failure: 'hostNotAllowed' });
});

test('by default requests nothing from an allowed name that resolves to a private address', async () => {
  const { host, origin, downloadLink } = await createFixture((_request, response) => response.end(), {
    isAllowedAddress: undefined,
  });

  expect(await downloadLink(`${origin}/a.jpg`)).toEqual({ failure: 'refused' });
  expect(host.requestedPaths).toEqual([]);
});

test('follows no redirect', async () => {
  const { host, origin, downloadLink } = await createFixture((_request, response) =>
    response.writeHead(302, { location: '/b.jpg' }).end(),
  );

  expect(await downloadLink(`${origin}/a.jpg`)).toEqual({ failure: 'refused' });
  expect(host.requestedPaths).toEqual(['/a.jpg']);
});

test('stops reading at the size limit', async () => {
  const { origin, downloadLink } = await createFixture((_request, response) =>
    response.write(Buffer.alloc(MAX_IMAGE_BYTES + 1)),
  );

  expect(await downloadLink(`${origin}/a.jpg`)).toEqual({ failure: 'tooLarge' });
});

test.each([
  ['never answers', () => undefined],
  ['stalls within the body', (_request, response) => response.write('partial')],
  ['answers 503', (_request, response) => response.writeHead(503).end()],
])('reports a host that %s as unavailable', async (_description, handleRequest) => {
  const { origin, downloadLink } = await createFixture(handleRequest, { timeoutMs: 100 });

  expect(await downloadLink(`${origin}/a.jpg`)).toEqual({ failure: 'unavailable' });
});

test.each([
  ['127.0.0.1', false],
  ['10.0.0.1', false],
  ['172.16.0.1', false],
  ['192.168.0.1', false],
  ['169.254.0.1', false],
  ['100.64.0.1', false],
  ['0.0.0.0', false],
  ['::1', false],
  ['fd00::1', false],
  ['fe80::1', false],
  ['::ffff:10.0.0.1', false],
  ['64:ff9b::a00:1', false],
  ['172.32.0.1', true],
  ['2a00::1', true],
])('classifies %s as public: %s', (address, isPublic) => {
  expect(isPublicAddress(address)).toBe(isPublic);
});
