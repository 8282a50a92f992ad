import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { requestAsEachActor } from '@trail-camera/test/server/routePermissionFixture';
import { ROUTE_PERMISSIONS } from '@trail-camera/test/server/routePermissions';
import { createTestServer } from '@trail-camera/test/server/testServer';

/** Leaves out HEAD and OPTIONS, which Fastify and the CORS plugin add by themselves. */
async function listRegisteredRoutes() {
  const routes = [];
  const recordRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => routes.push(`${method} ${url}`));
  subscribe('fastify.initialization', recordRoutes);
  await createTestServer();
  unsubscribe('fastify.initialization', recordRoutes);
  return routes.filter((route) => !/^(HEAD|OPTIONS) /.test(route));
}

test('lists every route in the permission table', async () => {
  const tableRoutes = ROUTE_PERMISSIONS.map(({ route }) => route);

  expect(tableRoutes.toSorted()).toEqual((await listRegisteredRoutes()).toSorted());
});

test.each(ROUTE_PERMISSIONS)('$route answers each role as the table says', async (routePermission) => {
  const server = await createTestServer();

  expect(await requestAsEachActor(server, routePermission)).toEqual(routePermission.expected);
});
