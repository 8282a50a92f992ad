import { expandTables } from './expandTables';

const { raw } = String;

const MAX_TEXT_LENGTH = 16 * 1024;

/** A capitalized label directly after a value, as in "Signal:4Mode:Photo". */
const ATTACHED_CAPITALIZED_LABEL =
  /(?=\p{Lu}\p{Ll}{2,15}(?: \p{L}{1,12})?[:=])(?<=[:=] ?[\p{L}\d°%/.,+-]{1,30})/gu;

const STATUS_LABEL = 'bat|akku|sig|csq|sd|temp|used|free|total|date|datum|time';
const VALUE_END = raw`\d(?:[kmgt]b?|°?[cf]|[ap]m|v)?|[:=](?:low|ok|good|full)`;
/** Where the case does not show the boundary, as in "sd:12m/30mbattery:75%", only known labels do. */
const ATTACHED_STATUS_LABEL = new RegExp(raw`(?=(?:${STATUS_LABEL})[a-z ]{0,16}[:=])(?<=${VALUE_END})`, 'g');

/** An arrow or a leader after a label. The last dash of "temp---3c" could be a minus. */
const DRAWN_SEPARATOR = /(?<=[\p{L}):]) ?(?:[-=]{1,3}>|>>|[→⇒»]|[._]{3,80}|-{3,80} )/gu;

/** The delimiter in a CSV line of one label and its value. */
const CSV_SEPARATOR = /(?<=^[\p{L} ]{1,30})[;,](?=-?\d[^;,]{0,30}$)/u;

function normalizeLine(line: string): string {
  return line
    .replace(/\s+/g, ' ')
    .trim()
    .replace(ATTACHED_STATUS_LABEL, ' ')
    .replace(DRAWN_SEPARATOR, ':')
    .replace(CSV_SEPARATOR, ':');
}

/**
 * Reduces the spellings that the patterns must know: lower case, "℃" as "°c", one kind of minus, single
 * spaces, no quote marks of a reply, a space before each label, arrows as colons, and tables as labelled
 * lines. The length limit bounds all later work.
 */
export function normalizeText(text: string): string {
  const lines = text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/Â?[°º]|˚|&deg;/g, '°')
    .normalize('NFKC')
    .replace(ATTACHED_CAPITALIZED_LABEL, ' ')
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]|\bminus (?=\d)/g, '-')
    .replaceAll('*', '')
    .split(/[\r\n]+/)
    .map((line) => line.replace(/^[> ]+/, ''));
  return expandTables(lines).map(normalizeLine).join('\n');
}
