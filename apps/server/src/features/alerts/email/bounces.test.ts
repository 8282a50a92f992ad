import {
  createAlertFixture,
  enableEmailAlerts,
  fetchAlertSettings,
  listAlertMails,
  receivePicture,
  setAlertRule,
} from '@trail-camera/test/server/alertFactories';
import fc from 'fast-check';
import { createTransport } from 'nodemailer';
import { createBounceAddress, findBounceUserId } from './bounceAddress';

const SETTINGS = { signingSecret: 'secret', inboundDomain: 'in.trailcam.example' };

function buildReport(action: string, status: string) {
  return [
    'From: MAILER-DAEMON@mail.example',
    'Content-Type: multipart/report; report-type=delivery-status; boundary=b',
    '',
    '--b',
    'Content-Type: text/plain',
    '',
    'A report about your message follows.',
    '--b',
    'Content-Type: message/delivery-status',
    '',
    'Reporting-MTA: dns; mail.example',
    '',
    'Final-Recipient: rfc822; hunter@example.com',
    `Action: ${action}`,
    `Status: ${status}`,
    '',
    '--b--',
  ].join('\r\n');
}

async function createBounceFixture() {
  const { server, owner, camera } = await createAlertFixture();
  await enableEmailAlerts(server, owner);
  await receivePicture(server, camera, 'fox');
  const transport = createTransport({ host: '127.0.0.1', port: server.smtpPort });
  const sendFromNullSender = (to: string, raw: string) =>
    transport.sendMail({ envelope: { from: '', to }, raw });
  return { server, owner, returnPath: listAlertMails(server)[0].returnPath, sendFromNullSender };
}

test('a permanent failure disables e-mail and raises the notice', async () => {
  const { server, owner, returnPath, sendFromNullSender } = await createBounceFixture();

  await sendFromNullSender(returnPath, buildReport('failed', '5.1.1'));

  expect(await fetchAlertSettings(server, owner)).toMatchObject({
    email: { enabled: false },
    hasEmailBounced: true,
  });
});

test('enabling e-mail again clears the notice', async () => {
  const { server, owner, returnPath, sendFromNullSender } = await createBounceFixture();
  await sendFromNullSender(returnPath, buildReport('failed', '5.1.1'));

  await setAlertRule(server, owner, 'email');

  expect((await fetchAlertSettings(server, owner)).hasEmailBounced).toBe(false);
});

test.each([
  ['a delay notice', buildReport('delayed', '4.4.1')],
  ['a temporary failure', buildReport('failed', '4.2.2')],
  [
    'an automatic reply that quotes a report',
    'Subject: Out of office\r\n\r\nAction: failed\r\nStatus: 5.1.1',
  ],
])('%s disables nothing', async (_title, message) => {
  const { server, owner, returnPath, sendFromNullSender } = await createBounceFixture();

  await sendFromNullSender(returnPath, message);

  expect((await fetchAlertSettings(server, owner)).email.enabled).toBe(true);
});

test('a report to a return path with a wrong signature is refused', async () => {
  const { owner, sendFromNullSender } = await createBounceFixture();

  const delivery = sendFromNullSender(
    createBounceAddress(SETTINGS, owner.id),
    buildReport('failed', '5.1.1'),
  );

  await expect(delivery).rejects.toMatchObject({ responseCode: 550 });
});

test('a return path names its user in any letter case, within 64 characters', () => {
  fc.assert(
    fc.property(fc.uuid(), (userId) => {
      const address = createBounceAddress(SETTINGS, userId);
      expect(findBounceUserId(SETTINGS, address.toUpperCase())).toBe(userId);
      expect(address.indexOf('@')).toBeLessThanOrEqual(64);
    }),
  );
});
