/** Patterns match normalized text. Every repetition is bounded, so matching takes linear time. */
type StatusPattern = {
  field: StatusField;
  pattern: RegExp;
  /** Receives the pattern's groups, and returns the value in the field's unit. */
  convert: (...groups: string[]) => number;
};

export type StatusField =
  'batteryPct' | 'signalBars' | 'sdFreeMb' | 'sdUsedMb' | 'sdTotalMb' | 'temperatureC';

const { raw } = String;

const SEPARATOR = raw`(?:[ :=|.([\n]|- ){0,6}`;
const END = raw`(?![\p{L}\d])`;
const NUMBER = raw`(\d{1,3}(?:[.,]\d{1,3})?)`;
const INTEGER = raw`(\d{1,2})(?![.,]?\d)`;
const PERCENT = raw`${NUMBER} ?(?:%|percent|prozent)`;
const DEGREES = raw`((?:[-+] ?)?\d{1,3}(?:[.,]\d{1,2})?) ?`;
const CELSIUS = raw`(?:° ?|deg(?:rees?)? ?|grad )?c(?:elsius)?${END}`;
const FAHRENHEIT = raw`(?:° ?|deg(?:rees?)? ?|grad )?f(?:ahrenheit)?${END}`;
const AMOUNT = raw`(\d{1,7}(?:[.,]\d{1,3})?)`;
const UNIT = raw` ?([kmgt])(?:i?b|bytes?)?${END}`;
const OUT_OF = raw` ?(?:/|of|out of|von) ?`;

/** A label is one of `names`, and up to three of the words that cameras add to it. */
function createLabel(names: string, qualifiers: string): string {
  return raw`(?<!\p{L})(?:${names})(?:[ _-]?\(?(?:${qualifiers})\)?){0,3}${SEPARATOR}`;
}

const BATTERY = createLabel(
  'batter(?:y|ies|ien?)|batt?|akku|bp',
  'level|status|power|capacity|charge|life|remaining|left|percent(?:age)?|is|at|stand|ladung|ladestand|zustand|kapazität|ist|bei',
);
const SIGNAL = createLabel(
  'signal|sig|empfangs?|netz|reception',
  'strength|level|quality|value|is|stärke|staerke|qualität|ist|gsm|lte|[2-5]g',
);
const CSQ = createLabel('csq', 'signal|value|wert');
const TEMPERATURE = createLabel('(?:außen|aussen)?temp(?:erature?)?', 'is|ist');

const CARD = 'sd|tf|card|memory|storage|speicher|karte';
const CARD_WORDS = 'card|karte|space|memory|storage|speicher|platz|status|capacity|kapazität';
const FREE_WORDS = 'free|available|remaining|left|frei(?:er)?|verfügbar';
const USED_WORDS = 'used|usage|belegt(?:er)?|belegung|benutzt|genutzt|verwendet';
const TOTAL_WORDS = 'total|size|capacity|gesamt|größe|kapazität';
const SD_ANY = createLabel(
  `${CARD}|${FREE_WORDS}|${USED_WORDS}`,
  `${CARD_WORDS}|${FREE_WORDS}|${USED_WORDS}|/ ?total`,
);
const SD_PLAIN = createLabel(CARD, CARD_WORDS);
const SD_FREE = createLabel(`(?:${CARD})?(?:${FREE_WORDS})`, `${CARD}|${CARD_WORDS}|/ ?total`);
const SD_USED = createLabel(`(?:${CARD})?(?:${USED_WORDS})`, `${CARD}|${CARD_WORDS}|/ ?total`);
const SD_TOTAL = createLabel(`(?:${CARD})?(?:${TOTAL_WORDS})`, `${CARD}|${CARD_WORDS}`);
// "12.25gb/14.75gb", or "12/32 gb" with one unit for both.
const SIZE_PAIR = raw`${AMOUNT}(?:${UNIT})?(?: (?:${FREE_WORDS}|${USED_WORDS}))?${OUT_OF}${AMOUNT}${UNIT}`;
const FIRST_SIZE = raw`${AMOUNT}(?=(?:${OUT_OF}\d{1,7}(?:[.,]\d{1,3})?)?${UNIT})`;

const MEGABYTES_BY_UNIT: Record<string, number> = { k: 1 / 1024, m: 1, g: 1024, t: 1024 * 1024 };

function toNumber(text: string): number {
  return Number(text.replace(' ', '').replace(',', '.'));
}

function toMegabytes(amount: string, unit: string): number {
  // In "59.628 MB" the point groups thousands; in "14.750 GB" it does not.
  const isGrouped = 'km'.includes(unit) && /[.,]\d{3}$/.test(amount);
  return Math.round(
    toNumber(isGrouped ? amount.replace(/[.,]/, '') : amount) * (MEGABYTES_BY_UNIT[unit] ?? NaN),
  );
}

function convertRange(low: string, high: string): number {
  return (toNumber(low) + toNumber(high)) / 2;
}

/** CSQ 99 means "unknown". */
function convertCsq(csq: string): number {
  return Number(csq) <= 31 ? (Number(csq) * 5) / 31 : NaN;
}

function convertFahrenheit(degrees: string): number {
  return ((toNumber(degrees) - 32) * 5) / 9;
}

const TABLE: [StatusField, string, StatusPattern['convert']][] = [
  ['batteryPct', raw`${BATTERY}${NUMBER} ?%? ?(?:~|-|to|bis) ?${PERCENT}`, convertRange],
  ['batteryPct', raw`${BATTERY}(?:[<>~] ?|ca\.? )?${PERCENT}`, toNumber],
  [
    'batteryPct',
    raw`${BATTERY}(?:[\d.,]{1,5} ?v|low|ok|good|full|niedrig|schwach|voll)[ ,:(/[-]{1,3}${PERCENT}`,
    toNumber,
  ],
  ['batteryPct', raw`${BATTERY}%[)\]]?${SEPARATOR}${NUMBER}${END}`, toNumber],
  ['batteryPct', raw`(?<![\d.,:=-] ?)${PERCENT} (?:batter(?:y|ie)|akku)(?! ?[:=\d])`, toNumber],
  [
    'batteryPct',
    raw`${BATTERY}(?:very |sehr )?(?:low|niedrig|schwach)${END}(?! \p{L}{1,12} ?[:=])`,
    () => 10,
  ],
  ['batteryPct', raw`(?<!\p{L}|[:=] ?)low battery(?! ?[:=]| \p{L}{1,12} ?[:=])`, () => 10],

  [
    'signalBars',
    raw`${SIGNAL}${PERCENT}`,
    (percent) => (toNumber(percent) <= 100 ? toNumber(percent) / 20 : NaN),
  ],
  ['signalBars', raw`${SIGNAL}${INTEGER}(?:${OUT_OF}5${END}| ?bars?| ?balken)`, toNumber],
  ['signalBars', raw`${SIGNAL}${INTEGER}${OUT_OF}31${END}`, convertCsq],
  ['signalBars', raw`${CSQ}(\d{1,2})(?!\d)`, convertCsq],
  ['signalBars', raw`${SIGNAL}(?:full|voll)${END}`, () => 5],
  // Without a scale, a number above 5 can only be a CSQ.
  [
    'signalBars',
    raw`${SIGNAL}${INTEGER}${END}(?! ?(?:[%/]|db|of|von))`,
    (value) => (Number(value) > 5 ? convertCsq(value) : Number(value)),
  ],

  ['sdUsedMb', raw`${SD_USED}(?<!\d ?[kmgt]i?b? \p{L}{1,10}.{0,3})${FIRST_SIZE}`, toMegabytes],
  [
    'sdUsedMb',
    raw`(?<![\d.,]|${OUT_OF})${FIRST_SIZE}(?:${OUT_OF}[\d.,]{1,11})?[ a-z]{1,6}(?:${OUT_OF}[\d.,]{1,11}[ a-z]{1,6})?(?<= )\(?(?:${USED_WORDS})${END}(?! ?[:=])`,
    toMegabytes,
  ],
  ['sdFreeMb', raw`${SD_FREE}(?<!\d ?[kmgt]i?b? \p{L}{1,10}.{0,3})${FIRST_SIZE}`, toMegabytes],
  [
    'sdFreeMb',
    raw`${SD_PLAIN}${FIRST_SIZE}(?=[ a-z]{0,16}${OUT_OF}\d|[ a-z]{1,6}(?:${FREE_WORDS}))`,
    toMegabytes,
  ],
  [
    'sdTotalMb',
    raw`${SD_ANY}${SIZE_PAIR}`,
    (_amount, _unit, total, totalUnit) => toMegabytes(total, totalUnit),
  ],
  ['sdTotalMb', raw`${SD_TOTAL}${AMOUNT}${UNIT}`, toMegabytes],
  ['sdTotalMb', raw`(?<![\d.,])${AMOUNT}${UNIT} (?:total|gesamt)${END}(?! ?[:=])`, toMegabytes],

  ['temperatureC', raw`${TEMPERATURE}${DEGREES}${CELSIUS}`, toNumber],
  [
    'temperatureC',
    raw`${TEMPERATURE}${DEGREES}${FAHRENHEIT}[ ,/(|]{0,3}${DEGREES}${CELSIUS}`,
    (_fahrenheit, celsius) => toNumber(celsius),
  ],
  ['temperatureC', raw`${TEMPERATURE}°?c[)\]]?${SEPARATOR}${DEGREES}`, toNumber],
  ['temperatureC', raw`(?<![\d.,+-])((?:(?<![\p{L}\d])[-+])?\d{1,3}(?:[.,]\d{1,2})?) ?° ?c${END}`, toNumber],
  ['temperatureC', raw`${TEMPERATURE}${DEGREES}${FAHRENHEIT}`, convertFahrenheit],
  ['temperatureC', raw`${TEMPERATURE}°?f[)\]]?${SEPARATOR}${DEGREES}`, convertFahrenheit],
  [
    'temperatureC',
    raw`(?<![\d.,+-])((?:(?<![\p{L}\d])[-+])?\d{1,3}(?:[.,]\d{1,2})?) ?° ?f${END}`,
    convertFahrenheit,
  ],
  ['temperatureC', raw`${TEMPERATURE}${DEGREES}(?:°|grad)(?! ?f${END})`, toNumber],
];

/** For each field, the first pattern that gives a value in range wins. */
export const STATUS_PATTERNS: StatusPattern[] = TABLE.map(([field, source, convert]) => ({
  field,
  pattern: new RegExp(source, 'u'),
  convert,
}));
