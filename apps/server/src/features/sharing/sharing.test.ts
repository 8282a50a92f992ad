import { registerPushDevice } from '@trail-camera/test/server/alertFactories';
import { createCameraFixture, createMember, createUser } from '@trail-camera/test/server/factories';
import {
  createAnalyzedPicture,
  fetchPicture,
  fetchPictureIds,
} from '@trail-camera/test/server/pictureFactories';
import { fetchBody, sendRequest } from '@trail-camera/test/server/requests';
import { createTestServer } from '@trail-camera/test/server/testServer';

let server, owner, location, camera, partner, pictureId;

beforeEach(async () => {
  server = await createTestServer();
  ({ owner, location, camera } = await createCameraFixture(server));
  partner = await createMember(server, location, 'viewer', { language: 'de' });
  pictureId = await createAnalyzedPicture(server, camera, ['fox']);
});

function sendShare(recipients, note?) {
  const recipientIds = recipients.map((recipient) => recipient.id);
  return sendRequest(server, owner, 'POST', `/api/pictures/${pictureId}/shares`, { recipientIds, note });
}

function fetchSharedIds(user, query = '') {
  return fetchPictureIds(server, user, `sharedWithMeOnly=true&${query}`);
}

test('lists the picture for the recipient only', async () => {
  const otherPartner = await createMember(server, location, 'viewer');
  await createAnalyzedPicture(server, camera, ['hare']);

  await sendShare([partner]);

  expect([await fetchSharedIds(partner), await fetchSharedIds(otherPartner)]).toEqual([[pictureId], []]);
});

test('combines with the favourites filter', async () => {
  await sendShare([partner]);

  expect(await fetchSharedIds(partner, 'favouritesOnly=true')).toEqual([]);
});

test('shows the sender and the latest note, trimmed', async () => {
  await sendShare([partner], 'First note');

  await sendShare([partner], '  Second note ');

  expect((await fetchPicture(server, partner, pictureId)).share).toEqual({
    senderName: owner.displayName,
    note: 'Second note',
  });
});

test("sends one push in the recipient's language", async () => {
  await registerPushDevice(server, partner);

  await sendShare([partner, partner], 'Schau mal');

  expect(server.pushSender.sentMessages).toMatchObject([
    {
      title: `${owner.displayName} hat ein Bild geteilt`,
      body: 'Forest edge: Schau mal',
      deepLink: `picture/${pictureId}`,
    },
  ]);
});

test('shares with nobody if one recipient is not a member', async () => {
  const response = await sendShare([partner, await createUser(server)]);

  expect([response.statusCode, await fetchSharedIds(partner)]).toEqual([404, []]);
});

test('refuses the sender as a recipient', async () => {
  expect((await sendShare([owner])).statusCode).toBe(400);
});

test('refuses a note of more than 280 characters', async () => {
  expect((await sendShare([partner], 'a'.repeat(281))).statusCode).toBe(400);
});

test("deletes the note with the recipient's membership", async () => {
  await sendShare([partner], 'A note');

  await fetchBody(server, partner, 'DELETE', `/api/locations/${location.id}/membership`);

  expect(await server.database.selectFrom('pictureShares').selectAll().execute()).toEqual([]);
});
