import { createReadStream } from 'node:fs';
import { getMailFixturePath, MAIL_FIXTURES } from '@trail-camera/test/server/mailFactories';
import { inspectMessage } from './inspectMessage';

test.each(MAIL_FIXTURES)(
  'reads the expected values from $fileName',
  async ({ fileName, receivedAt, expected }) => {
    const source = createReadStream(getMailFixturePath(fileName));

    const inspection = await inspectMessage(source, {
      receivedAt: new Date(receivedAt),
      timezone: 'Europe/Berlin',
    });

    expect(inspection).toEqual(expected);
  },
);
