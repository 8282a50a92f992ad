import { screen } from '@testing-library/react-native';
import type { Picture } from '@trail-camera/contract/pictures';
import { buildCamera, buildLocation } from './factories';
import { type FakeServerData, installFakeServer } from './fakeServer';
import { renderApp } from './renderApp';

/** Opens the link of `picture` with an empty cache, and waits for its camera's row. */
export async function renderPicture(picture: Picture, data: Partial<FakeServerData> = {}) {
  const server = installFakeServer({
    locations: [buildLocation()],
    cameras: [buildCamera()],
    pictures: [picture],
    ...data,
  });
  const app = await renderApp({ server, path: `picture/${picture.id}` });
  await screen.findByText(picture.cameraName ?? 'Camera removed');
  return app;
}

export function findPictureTitle(title: string) {
  return screen.findByLabelText(`Picture: ${title}`);
}
