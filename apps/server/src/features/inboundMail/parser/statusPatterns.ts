import {
  convertCsq,
  convertFahrenheit,
  convertRange,
  convertSignalNumber,
  convertSignalPercent,
  pickUsedMegabytes,
  toMegabytes,
  toNumber,
} from './statusUnits';

export type StatusField =
  'batteryPct' | 'signalBars' | 'sdFreeMb' | 'sdUsedMb' | 'sdTotalMb' | 'temperatureC';

/** Receives a pattern's groups, and returns the value in the field's unit, or NaN. */
type Converter = (...groups: string[]) => number;

// Patterns match normalized text. Every repetition is bounded, so matching takes linear time.

const { raw } = String;

/** A dash separates in "temp - 4c", and is a minus in "temp: - 4c". */
const SEPARATOR = raw`(?:[ :=|."([\n]|(?<![:=] ?)- ){0,6}`;
const END = raw`(?![\p{L}\d])`;
const OUT_OF = raw` ?(?:/|of|out of|von) ?`;
const NUMBER = raw`(\d{1,3}(?:[.,]\d{1,3})?)`;
const INTEGER = raw`(\d{1,2})(?![.,]?\d)`;
const PERCENT = raw`${NUMBER} ?(?:%|percent|prozent)`;
const PERCENT_HEADING = raw`(?:%|percent(?:age)?|prozent)[)\]]?${SEPARATOR}${NUMBER}${END}`;
/** Tells "battery low" from the name of a setting, as in "battery low alarm: on". */
const NOT_A_SETTING = raw`(?! (?:alarm|alert|warning|warnung|threshold) ?[:=]| ?[:=] ?(?:on|off|no|an|aus|nein))`;

/** In "signal/battery: 60%/75%", the first value does not belong to the last label. */
const NOT_SECOND_LABEL = '(?<!(?<![:=] ?|low )(?:signal|batter(?:y|ie)|akku) ?/ ?)';

/** A label is one of `names`, and up to five of the words that cameras add to it. */
function createLabel(names: string, qualifiers: string): string {
  return raw`(?<!\p{L})${NOT_SECOND_LABEL}(?:${names})(?:[ ._-]?\(?(?:${qualifiers})\)?){0,5}${SEPARATOR}`;
}

/** In "signal:low battery:ok", "low" is the value of the previous label. */
const LOW_BATTERY = '(?!(?<=[:=] ?)low battery ?[:=])low battery';
const BATTERY = createLabel(
  '(?<!(?<![:=] ?)low |(?:warn|alarm|alert) at |(?:warnung|alarm) bei )(?:batter(?:y|ies|ien?)|batt?|akku|ladezustand|bp)',
  'level|lvl|status|power|capacity|charge|life|remaining|left|percent(?:age)?|is|at|in|(?:lade|füll|zu)?stand|ladung|kapazität|anzeige|ist|bei|alkaline|lithium|nimh',
);
const RATING = 'low|weak|ok|good|medium|high|full|niedrig|schwach|gut|mittel|hoch|voll';
const BATTERY_STATE = raw`(?:[\d.,]{1,5} ?m?v|${RATING})`;

const SIGNAL_LABEL = createLabel(
  '(?:(?:mobil)?funk)?signal|sig|empfangs?|netz|reception',
  'strength|level|quality|value|bars|is|pegel|stärke|staerke|qualität|ist|gsm|lte|[2-5]g',
);
/** The network type, a rating or the power in dBm can stand before the value. */
const SIGNAL = raw`${SIGNAL_LABEL}(?:(?:[2-5]g|lte|${RATING}|-\d{2,3} ?dbm)[ ,(]{1,2})?`;
/** A number in the line below its label must stand alone, unlike in "signal:\n14 dec". */
const NOT_A_TEXT_LINE = raw`(?!(?<=\n)\d\d? )`;
const CSQ = createLabel(raw`csq\)?`, 'signal|value|wert');

const CARD = '(?:micro)?sd(?:hc|xc)?|tf|card|memory|storage|speicher|karten?';
const CARD_WORDS = `${CARD}|space|platz|status|capacity|kapazität|on|the|auf|der`;
const FREE = '(?:free|unused|avail(?:able)?|remain(?:ing)?|left|rest|(?:frei|verfügbar)(?:er)?)';
const USED =
  '(?:used|usage|in use|occupied|belegung|nutzung|(?:belegt|[bg]enutzt|verwendet|verbraucht)(?:er)?)';
const TOTAL = '(?:total|gesamt|capacity|kapazität)';
/** A SIM's data volume is stated in the same words as card space. */
const NOT_MOBILE_DATA = '(?<!(?:data|daten|sim|traffic|volumen)(?: plan| card|-karte)?[ :-]{0,2})';
const FREE_OR_USED = `(?:${FREE}|${USED})`;
/** In "used/free: 3gb/13gb", the first amount does not belong to the last word. */
const SD_PREFIX = `${NOT_MOBILE_DATA}(?<!(?:${FREE_OR_USED}|${TOTAL})/)(?:${CARD})?`;
const SD = createLabel(`${NOT_MOBILE_DATA}(?:${CARD})`, CARD_WORDS);
const SD_FREE = createLabel(raw`${SD_PREFIX}${FREE}\)?`, `${CARD_WORDS}|/ ?${TOTAL}`);
const SD_USED = createLabel(raw`${SD_PREFIX}${USED}\)?`, `${CARD_WORDS}|/ ?${TOTAL}`);
const SD_TOTAL = createLabel(`${SD_PREFIX}${TOTAL}|(?:${CARD}) ?(?:size|größe)`, CARD_WORDS);
const AMOUNT = raw`\d{1,7}(?:[.,]\d{1,3})?`;
const UNIT = raw` ?[kmgt](?:i?b|bytes?)?${END}`;
const SIZE = `(${AMOUNT})(${UNIT})`;
/** In "12/32 gb", the first amount shares the second one's unit. */
const FIRST_SIZE = `(${AMOUNT})(?=(?:${OUT_OF}${AMOUNT})?(${UNIT}))`;
/** What follows the first amount in "12 gb free of 32 gb", up to the total. "3 gb used / 9 gb free" has none. */
const UP_TO_TOTAL = `(?:${UNIT})?(?: ${FREE_OR_USED}(?!${OUT_OF}${AMOUNT}${UNIT} ${FREE_OR_USED}))?${OUT_OF}`;
/** An earlier value on the same line, as in "sd: 12 gb free, 20 gb used". */
const EARLIER_VALUES = `(?:.{1,40}(?:[,;|]|${FREE_OR_USED} ?/) ?)??`;
/** A word that a number or "pictures" follows labels that, not the number before it. */
const NO_NUMBER_FOLLOWS = raw`${END}(?![ :=]{0,3}\d| (?:pictures|photos|images|files|bilder|fotos))`;

const TEMPERATURE = createLabel(raw`temp(?:erature)?|\p{L}{0,12}temperatur`, 'is|ist');
const DEGREES = raw`((?:[-+] ?)?\d{1,3}(?:[.,]\d{1,2})?) ?`;
/** In "cam1-5°c" the dash is no minus. */
const UNLABELLED_DEGREES = raw`(?<![\d.,+-])((?:(?<![\p{L}\d])[-+])?\d{1,3}(?:[.,]\d{1,2})?) ?° ?`;
/** Cameras without the character, and wrong character sets, turn "°" into "o", "'" or "?". */
const DEGREE_SIGN = "(?:[°o'?\ufffd] ?|deg(?:rees?)? ?|grad )?";
const CELSIUS = `${DEGREE_SIGN}c(?:elsius)?${END}`;
const FAHRENHEIT = `${DEGREE_SIGN}f(?:ahrenheit)?${END}`;

const OTHER_LABELS = [
  raw`(?:solar|ext(?:ern(?:al|e|er)?)?|backup)[ ._-]{0,2}(?:batter(?:y|ie)|batt?|akku)(?: level)?`,
  raw`(?:wi-?fi|wlan|gps)[ _-]?signal(?: strength|stärke)?`,
  '(?:no|kein) (?:signal|empfang|netz)',
  raw`(?:cpu|modem|(?<!low |% )batter(?:y|ie)|akku|(?<!\d ?)min|max)[ ._-]{0,2}temp(?:erature?)?`,
];

/**
 * Matches the number after a label that resembles one of ours, but names another part, an extreme or a fault.
 * In "power: solar battery: 80%", "solar" is the value of the previous label.
 */
export const OTHER_VALUE_PATTERN = new RegExp(
  raw`(?<!\p{L}|[:=] ?)(?<label>${OTHER_LABELS.join('|')})${SEPARATOR}-?${NUMBER}`,
  'gu',
);

/** Each row has an example, a pattern and its conversion. A field's first row with a value in range wins. */
const TABLE: Record<StatusField, [example: string, source: string, convert: Converter][]> = {
  batteryPct: [
    ['Battery:60%~80%', `${BATTERY}${NUMBER} ?%? ?(?:~|-|to|bis) ?${PERCENT}`, convertRange],
    ['Battery:75.00%', raw`${BATTERY}(?:[<>~] ?|ca\.? )?${PERCENT}`, toNumber],
    ['Battery: 6.1V (80%)', `${BATTERY}${BATTERY_STATE}[ ,:(/[-]{1,3}${PERCENT}`, toNumber],
    ['Battery (%): 80', `${BATTERY}${PERCENT_HEADING}`, toNumber],
    ['Low battery: 15%', `${LOW_BATTERY}${SEPARATOR}${PERCENT}`, toNumber],
    ['Power: 80%', raw`(?<![\p{L}-] ?)(?:power|pwr)(?: level)?${SEPARATOR}${PERCENT}`, toNumber],
    ['80% battery', raw`(?<![\d.,]|[:=-] ?)${PERCENT} (?:batter(?:y|ie)|akku)(?! ?[:=\d])`, toNumber],
    ['Battery:Low', `${BATTERY}(?:very |sehr )?(?:low|niedrig|schwach)${END}${NOT_A_SETTING}`, () => 10],
    ['Low battery', `(?:${LOW_BATTERY}|niedriger (?:batterie|akku)stand)${END}${NOT_A_SETTING}`, () => 10],
  ],
  signalBars: [
    ['Signal:80%', `(?:${SIGNAL}|${CSQ})${PERCENT}`, convertSignalPercent],
    ['Signal (%): 80', `${SIGNAL_LABEL}${PERCENT_HEADING}`, convertSignalPercent],
    ['Signal: 3/5', `${SIGNAL}${INTEGER}(?:${OUT_OF}5${END}| ?bars?| ?balken)`, toNumber],
    ['Signal: 25/31', `${SIGNAL}${INTEGER}${OUT_OF}31${END}`, convertCsq],
    ['CSQ:31', raw`${CSQ}(\d{1,2})(?!\d)`, convertCsq],
    ['Signal:full', `${SIGNAL}(?:full|voll)${END}`, () => 5],
    [
      'Signal: 25',
      `${SIGNAL_LABEL}${NOT_A_TEXT_LINE}${INTEGER}${END}(?! ?(?:[%/:]|db|of|von|g${END}))`,
      convertSignalNumber,
    ],
  ],
  sdUsedMb: [
    [
      'SD: 3 of 32 GB used',
      raw`${SD}${EARLIER_VALUES}${FIRST_SIZE}(?:${UP_TO_TOTAL}${AMOUNT})?${UNIT} ?\(?(?:${USED}|full|voll)${NO_NUMBER_FOLLOWS}`,
      toMegabytes,
    ],
    [
      'SD: 8GB/32GB (25% used)',
      raw`${SD}${FIRST_SIZE}${UP_TO_TOTAL}${SIZE}[ ,(]{1,2}${PERCENT} (?:${USED}|(${FREE}))${NO_NUMBER_FOLLOWS}`,
      pickUsedMegabytes,
    ],
    ['SD used: 3GB/32GB', `${SD_USED}${FIRST_SIZE}`, toMegabytes],
  ],
  sdFreeMb: [
    ['SD: 12 GB free', raw`${SD}${EARLIER_VALUES}${SIZE} ?\(?${FREE}${NO_NUMBER_FOLLOWS}`, toMegabytes],
    ['SD Free Space: 12.25GB/ 14.75GB', `${SD_FREE}${FIRST_SIZE}`, toMegabytes],
    ['SD:59000M/59628M', `${SD}${FIRST_SIZE}${UP_TO_TOTAL}`, toMegabytes],
  ],
  sdTotalMb: [
    [
      'SD card free space: 21.5GB of 29.0GB',
      `(?:${SD}|${SD_FREE}|${SD_USED})${AMOUNT}${UP_TO_TOTAL}${SIZE}`,
      toMegabytes,
    ],
    [
      'SD: 12 GB free, 32 GB total',
      `${SD}${EARLIER_VALUES}${SIZE} ${TOTAL}${NO_NUMBER_FOLLOWS}`,
      toMegabytes,
    ],
    ['SD total: 32GB', `${SD_TOTAL}${SIZE}`, toMegabytes],
  ],
  temperatureC: [
    ['Temp:-4℃', `${TEMPERATURE}${DEGREES}${CELSIUS}`, toNumber],
    [
      'Temp: 41F / 5C',
      `${TEMPERATURE}${DEGREES}${FAHRENHEIT}[ ,/(|]{0,3}${DEGREES}${CELSIUS}`,
      (_fahrenheit, celsius) => toNumber(celsius),
    ],
    ['Temp (°C): 5', raw`${TEMPERATURE}°?c[)\]]?${SEPARATOR}${DEGREES}`, toNumber],
    ['5°C', `${UNLABELLED_DEGREES}c${END}`, toNumber],
    ['Temp:23F', `${TEMPERATURE}${DEGREES}${FAHRENHEIT}`, convertFahrenheit],
    ['Temp (°F): 41', raw`${TEMPERATURE}°?f[)\]]?${SEPARATOR}${DEGREES}`, convertFahrenheit],
    ['41°F', `${UNLABELLED_DEGREES}f${END}`, convertFahrenheit],
    ['Temperatur: 5 Grad', `${TEMPERATURE}${DEGREES}grad(?! ?f)`, toNumber],
    // After an English label, a degree sign alone can also mean Fahrenheit.
    ['Temperatur: 5°', `temperatur${SEPARATOR}${DEGREES}°(?! ?f)`, toNumber],
  ],
};

export const STATUS_PATTERNS = Object.entries(TABLE).flatMap(([field, rows]) =>
  rows.map(([example, source, convert]) => ({ field, example, pattern: new RegExp(source, 'u'), convert })),
);
