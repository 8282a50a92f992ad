import { once } from 'node:events';
import { registerCleanup } from '@trail-camera/test/server/cleanup';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailSender } from './smtpMailSender';

const MAIL = {
  to: 'hunter@example.com',
  subject: 'Fox – Forest edge',
  text: 'Fox',
  html: '<img src="cid:picture">',
};

/** With `refusal`, the relay answers RCPT TO with that code and text. */
async function startRelay(refusal?: [number, string]) {
  const deliveries = [];
  const relay = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    hideENHANCEDSTATUSCODES: true,
    onRcptTo: (_address, _session, done) =>
      done(refusal && Object.assign(new Error(refusal[1]), { responseCode: refusal[0] })),
    async onData(stream, { envelope }, done) {
      deliveries.push({
        returnPath: envelope.mailFrom.address,
        message: await simpleParser(stream, { skipImageLinks: true }),
      });
      done();
    },
  });
  const listener = relay.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  registerCleanup(() => new Promise((resolve) => relay.close(resolve)));
  const url = `smtp://127.0.0.1:${listener.address().port}`;
  return {
    deliveries,
    sender: createSmtpMailSender({ url, from: 'Trail Camera <alerts@trailcam.example>' }),
  };
}

test('delivers the text and the HTML with its inline image', async () => {
  const { sender, deliveries } = await startRelay();

  await sender.sendMail({ ...MAIL, inlineImage: { contentId: 'picture', bytes: Buffer.from('jpeg') } });

  expect(deliveries[0].message).toMatchObject({
    subject: MAIL.subject,
    text: MAIL.text,
    html: MAIL.html,
    attachments: [{ cid: 'picture', contentType: 'image/jpeg', related: true }],
  });
});

test.each([
  ['bounce-1@in.trailcam.example', 'bounce-1@in.trailcam.example'],
  [undefined, 'alerts@trailcam.example'],
])('with the return path %s, the envelope sender is %s', async (returnPath, expectedSender) => {
  const { sender, deliveries } = await startRelay();

  await sender.sendMail({ ...MAIL, returnPath });

  expect(deliveries[0].returnPath).toBe(expectedSender);
});

test('sets the headers of one-click unsubscription', async () => {
  const { sender, deliveries } = await startRelay();

  await sender.sendMail({ ...MAIL, unsubscribeUrl: 'https://app.example/unsubscribe/1' });

  expect(deliveries[0].message.headerLines.map(({ line }) => line)).toEqual(
    expect.arrayContaining([
      'List-Unsubscribe: <https://app.example/unsubscribe/1>',
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    ]),
  );
});

test('sets the headers of a thread', async () => {
  const { sender, deliveries } = await startRelay();

  await sender.sendMail({ ...MAIL, messageId: '<2@example>', inReplyTo: '<1@example>' });

  expect(deliveries[0].message).toMatchObject({
    messageId: '<2@example>',
    inReplyTo: '<1@example>',
    references: '<1@example>',
  });
});

test('a line break in the subject adds no header', async () => {
  const { sender, deliveries } = await startRelay();

  await sender.sendMail({ ...MAIL, subject: 'Fox – Meadow\r\nX-Added: yes' });

  expect(deliveries[0].message.headers.has('x-added')).toBe(false);
});

test.each([
  [550, '5.1.1 No such user'],
  [553, 'Mailbox name not allowed'],
])('reports %s %s as a rejected recipient', async (...refusal) => {
  const { sender } = await startRelay(refusal);

  expect(await sender.sendMail(MAIL)).toBe('recipientRejected');
});

test.each([
  [452, '4.2.2 Mailbox full'],
  [530, 'Authentication required'],
  [554, '5.7.1 Relay access denied'],
])('rejects on %s %s, which is no verdict on the recipient', async (...refusal) => {
  const { sender } = await startRelay(refusal);

  await expect(sender.sendMail(MAIL)).rejects.toThrow(refusal[1]);
});
