import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { LiveEvent } from '@trail-camera/contract/liveEvents';
import { Cache } from '@trail-camera/mobile/src/offline/cache/Cache';
import { Dimensions } from 'react-native';
import { type FakeServer, type FakeServerData, installFakeServer } from './fakeServer';
import { createFakeServices, type FakeServices } from './fakeServices';
import { renderApp } from './renderApp';
import { neverRespond } from './responses';

export type RunningApp = Awaited<ReturnType<typeof renderApp>>;

/** Starts the app and waits for the first tile. */
export async function renderGallery(data: Partial<FakeServerData>): Promise<RunningApp> {
  const app = await renderApp({ server: installFakeServer(data) });
  await screen.findAllByTestId('pictureTile');
  return app;
}

/** Returns services whose cache holds the server's data, as after an earlier use of the app. */
export async function createServicesWithCache(server: FakeServer): Promise<FakeServices> {
  const services = await createFakeServices();
  const cache = new Cache(services);
  cache.open(server.user.id);
  cache.write(() => {
    server.locations.forEach((location) => cache.locations.upsert(location.id, location));
    server.pictures.forEach((picture) => cache.pictures.upsert(picture));
  });
  return services;
}

export function stopAnswering(server: FakeServer): void {
  server.on('GET', '/.*', neverRespond);
}

export function restartApp({ server, services, unmount }: RunningApp): Promise<RunningApp> {
  unmount();
  return renderApp({ server, services });
}

export async function goOffline({ server, services }: RunningApp): Promise<void> {
  server.isReachable = false;
  await act(async () => services.connectivity.setConnected(false));
}

export async function goOnline({ server, services }: RunningApp): Promise<void> {
  server.isReachable = true;
  await act(async () => services.connectivity.setConnected(true));
  await emitEvent(server, { type: 'ready' });
}

export function emitEvent(server: FakeServer, event: LiveEvent): Promise<void> {
  return act(async () => server.emit(event));
}

/** Finds a tile by the start of its label, which is the picture's title. */
export function findTile(title: string) {
  return screen.findByLabelText(new RegExp(`^${title},`));
}

export function expectNoTile(title: string): Promise<void> {
  return waitFor(() => expect(screen.queryByLabelText(new RegExp(`^${title},`))).toBeNull());
}

export async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press((await screen.findAllByRole(role, { name }))[0]);
}

export function getGalleryScrollView() {
  return screen.getByTestId('galleryGrid').findByType('RCTScrollView');
}

export async function scrollGallery(offset: number): Promise<void> {
  const layoutMeasurement = Dimensions.get('window');
  const nativeEvent = {
    contentOffset: { x: 0, y: offset },
    layoutMeasurement,
    contentSize: { height: 1e6, width: 1 },
  };
  await act(async () => fireEvent.scroll(getGalleryScrollView(), { nativeEvent }));
}

/** Counts the tiles that render during `action`. A render gives a tile's host view a new props object. */
export async function countRenderedTiles(action: () => Promise<unknown>): Promise<number> {
  const previousProps = new Set(screen.getAllByTestId('pictureTile').map((tile) => tile.props));
  await action();
  return screen.getAllByTestId('pictureTile').filter((tile) => !previousProps.has(tile.props)).length;
}
