import { createCameraFixture, createMember } from '@trail-camera/test/server/factories';
import { sendMail } from '@trail-camera/test/server/mailFactories';
import { fetchBody, sendRequest } from '@trail-camera/test/server/requests';
import { createTestServer } from '@trail-camera/test/server/testServer';

async function createFixture() {
  const server = await createTestServer();
  const { owner, location, camera } = await createCameraFixture(server);
  const path = `/api/cameras/${camera.id}/mailbox`;
  const mailbox = await fetchBody(server, owner, 'GET', path);
  const regenerate = (scope: string) => fetchBody(server, owner, 'POST', `${path}/regeneration`, { scope });
  return { server, location, path, mailbox, regenerate };
}

function sendWithLogin(server, { address, smtp }) {
  return sendMail(server, { to: address }, { auth: { user: smtp.username, pass: smtp.password } });
}

test('gives a camera an address and a password without confusable characters', async () => {
  const { mailbox } = await createFixture();

  expect(mailbox.address).toMatch(/^cam-[a-hjkmnp-wyz2-9]{8}@in\.trailcam\.example$/);
  expect(mailbox.smtp.password).toMatch(/^[a-hjkmnp-wyz2-9]{12}$/);
});

test('withholds the mailbox from a viewer', async () => {
  const { server, location, path } = await createFixture();
  const viewer = await createMember(server, location, 'viewer');

  expect(await sendRequest(server, viewer, 'GET', path)).toMatchObject({ statusCode: 403 });
});

test('a new password replaces the old one and keeps the address', async () => {
  const { server, mailbox, regenerate } = await createFixture();

  const newMailbox = await regenerate('password');

  await expect(sendWithLogin(server, mailbox)).rejects.toMatchObject({ responseCode: 535 });
  await expect(sendWithLogin(server, newMailbox)).resolves.toMatchObject({ accepted: [mailbox.address] });
});

test('a new address replaces the old one together with its password', async () => {
  const { server, mailbox, regenerate } = await createFixture();

  const newMailbox = await regenerate('address');

  await expect(sendMail(server, { to: mailbox.address })).rejects.toMatchObject({ responseCode: 550 });
  expect(newMailbox.smtp.password).not.toBe(mailbox.smtp.password);
});
