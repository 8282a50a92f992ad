import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { parseArgs } from 'node:util';
import { DateTime, IANAZone } from 'luxon';
import { inspectMessage } from '../features/inboundMail';

const USAGE = 'npm run --silent inspect:mail -- FILE.eml [--received-at ISO] [--timezone Europe/Berlin]';

async function inspectMail(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      'received-at': { type: 'string', default: new Date().toISOString() },
      timezone: { type: 'string', default: 'Europe/Berlin' },
    },
  });
  const { timezone, 'received-at': receivedAtText } = values;
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) {
    throw new Error(`expected one file, received ${positionals.length}`);
  }
  if (!IANAZone.isValidZone(timezone)) {
    throw new Error(`--timezone must be an IANA time zone, received "${timezone}"`);
  }
  const receivedAt = DateTime.fromISO(receivedAtText, { zone: timezone });
  if (!receivedAt.isValid) {
    throw new Error(`--received-at must be an ISO 8601 time, received "${receivedAtText}"`);
  }
  // An editor can put a byte order mark or blank lines before the header, which would end it.
  const raw = (await readFile(filePath, 'latin1')).replace(/^(?:\xef\xbb\xbf)?\s*(?=[\w-]+:)/, '');
  const source = Readable.from([Buffer.from(raw, 'latin1')]);
  console.log(JSON.stringify(await inspectMessage(source, { receivedAt: receivedAt.toJSDate(), timezone })));
}

inspectMail().catch((error: Error) => {
  console.error(`${error.message}\nusage: ${USAGE}`);
  process.exitCode = 1;
});
