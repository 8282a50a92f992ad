import { act, renderHook, waitFor } from '@testing-library/react-native';
import { buildPictures, SERVER_URL } from '@trail-camera/test/app/factories';
import { registerPictureRoutes } from '@trail-camera/test/app/fakePictureRoutes';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { createServicesWithCache, emitEvent, goOffline, goOnline } from '@trail-camera/test/app/gallery';
import { DataProvider } from '../store/DataProvider';
import { storeSession } from '../store/sessionStorage';
import { PAGE_SIZE, usePictureList } from './usePictureList';

/** The cache holds `pictures`, and the first page has been loaded. */
async function renderList(pictures) {
  const server = installFakeServer({ pictures });
  const services = await createServicesWithCache(server);
  await storeSession(services.secureStorage, { token: 'token', user: server.user });
  const wrapper = ({ children }) => (
    <DataProvider services={services} serverUrl={SERVER_URL}>
      {children}
    </DataProvider>
  );
  const { result } = renderHook(() => usePictureList({}), { wrapper });
  await waitFor(() => expect(server.findRequests('GET', '/pictures')).toHaveLength(1));
  await act(() => result.current.refresh());
  return { server, services, result };
}

const expectPictures = (result, pictures) => waitFor(() => expect(result.current.pictures).toEqual(pictures));

test('online it ends at the last loaded page although more rows are cached', async () => {
  const pictures = buildPictures(3 * PAGE_SIZE);

  const { result } = await renderList(pictures);

  await expectPictures(result, pictures.slice(0, PAGE_SIZE));
});

test('offline it continues with cached rows', async () => {
  const pictures = buildPictures(3 * PAGE_SIZE);
  const list = await renderList(pictures);
  await goOffline(list);

  await act(async () => list.result.current.loadMore());

  await expectPictures(list.result, pictures.slice(0, 2 * PAGE_SIZE));
});

test('rows that were reached offline are reconciled when the connection returns', async () => {
  const list = await renderList(buildPictures(2 * PAGE_SIZE));
  await goOffline(list);
  await act(async () => list.result.current.loadMore());
  list.server.pictures.splice(PAGE_SIZE + 10, 1);

  await goOnline(list);

  await expectPictures(list.result, list.server.pictures);
});

test('a page that is requested during a reload is loaded after it', async () => {
  const pictures = buildPictures(2 * PAGE_SIZE);
  const { server, result } = await renderList(pictures.slice(0, PAGE_SIZE));
  server.pictures = pictures;
  await act(() => result.current.refresh());
  await waitFor(() => expect(result.current.hasMore).toBe(true));
  let answerReload;
  server.on('GET', '/pictures', () => new Promise((resolve) => (answerReload = resolve)));
  await emitEvent(server, { type: 'ready' });
  await waitFor(() => expect(answerReload).toBeDefined());
  registerPictureRoutes(server);

  await act(async () => result.current.loadMore());
  answerReload({ pictures: pictures.slice(0, PAGE_SIZE), hasMore: true });

  await expectPictures(result, pictures);
});

test('retained rows stay when a reload brings more than a page of newer pictures', async () => {
  const pictures = buildPictures(3 * PAGE_SIZE);
  const { server, result } = await renderList(pictures.slice(2 * PAGE_SIZE));
  act(() => result.current.retainRows());
  server.pictures = pictures;

  await emitEvent(server, { type: 'ready' });

  await expectPictures(result, pictures);
});
