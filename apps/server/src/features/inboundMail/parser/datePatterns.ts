// Patterns match normalized text. Every repetition is bounded, so matching takes linear time.

const { raw } = String;

/** English and German names by their first letters, January first. */
export const MONTH_NAME_PREFIXES = [
  'j[aä]n',
  'feb',
  'm(?:ar|är|aer|rz)',
  'apr',
  'ma[iy]',
  'jun',
  'jul',
  'aug',
  'sep',
  'o[ck]t',
  'nov',
  'de[cz]',
];

const MONTH_NAME = raw`(?<monthName>${MONTH_NAME_PREFIXES.join('|')})\p{L}{0,6}\.?`;
const WEEKDAY = raw`(?<!\p{L})(?:mon?|tue|wed|thu|fri?|sat?|sun|di|mi|do|so)\.?`;
const ORDINAL = raw`(?:\.|st|nd|rd|th)?`;

// `first` and `second` are day and month in either order. With a two-digit `third`, `first` can also be the year.
const DATES = [
  raw`(?<year>\d{4})[-/.:_](?<month>\d\d?)[-/.:_](?<day>\d\d?)`,
  raw`(?<first>\d\d?)(?<mark>[-/._]) ?(?<second>\d\d?)\k<mark> ?(?<year>\d{4})`,
  raw`(?<first>\d\d?)(?<mark>[-/.])(?<second>\d\d?)\k<mark>(?<third>\d\d)`,
  raw`(?<day>\d\d?)${ORDINAL}[ /-]?${MONTH_NAME}(?:,?[ /-]?(?<year>\d{4}|\d\d(?![:\d])))?`,
  raw`(?<!\p{L})${MONTH_NAME}[ /-]?(?<day>\d\d?)${ORDINAL}(?:,?[ /-](?<year>\d{4}))?`,
];
// The lookbehind rules out the last two numbers of a longer date.
const YEARLESS_DATE = raw`(?<first>\d\d?)(?<mark>[-/.])(?<!\d\k<mark>\d\d?.)(?<second>\d\d?)\.?`;

/** In "123107_am_hochsitz", "am" is the German word. */
const MERIDIEM = raw`(?:(?: |_(?!am[ _-]\p{L}))?(?<meridiem>[ap])\.?m\.?(?!\p{L}))?`;
/** As in "pm 06:31". A lookbehind, because the gap before a time takes the word. */
const LEADING_MERIDIEM = raw`(?<=(?:(?<!\p{L})(?<leadingMeridiem>[ap])m ?)?)`;
const ZONE = raw`(?: ?(?<zone>(?:utc|gmt)(?:[+-]\d\d?(?::?\d\d)?)?|(?<! )z|[+](?:0\d|1[0-4]):?[034][05]|(?<=:\d\d:\d\d ?)-(?:0\d|1[0-2]):?[03]0)(?![\p{L}\d]))?`;
const TIME = raw`${LEADING_MERIDIEM}(?<hour>\d\d?)(?::|[.h](?=\d\d ?uhr)|[-._](?=\d\d[-._]\d\d(?!\d)))(?<minute>\d\d)(?:[-:._](?<seconds>\d\d)(?:\.\d{3,9})?)?(?!\d)${MERIDIEM}${ZONE}`;
// Between date and time stand punctuation and at most two words, such as "um" or "capture time".
const GAP = raw`(?!\d)[^\p{L}\d]{0,5}(?:\p{L}{1,12}[^\p{L}\d]{0,4}){0,2}(?<!\d)`;

const COMPACT_TIME = raw`(?<hour>\d\d)(?<minute>\d\d)(?:(?<seconds>\d\d)(?:\d{3})?)?(?:(?! am[ _-]\p{L})${MERIDIEM})?`;
const FULL_COMPACT_TIME = raw`(?<hour>\d\d)(?<minute>\d\d)(?<seconds>\d\d)`;

/** "18 31 07" or "183107" can be other values, so it counts only at the end of a file name. "001234" is a counter. */
const FILE_NAME_TIME = raw`(?!00\d{4}|\d{3,5}(?!\d))(?<hour>\d\d?)[ h]?(?<minute>\d\d)[ m]?(?<seconds>\d\d)s?${MERIDIEM}(?: \(\d\d?\))?\.(?:jpe?g|png)`;

const LABEL_SEPARATOR = '[ :=|]{1,3}';
const DATE_LABEL = `dat(?:e|um)${LABEL_SEPARATOR}`;
const TIME_LABEL = `(?:time|zeit)${LABEL_SEPARATOR}`;

const SOURCES = [
  // The format of C's `ctime`, with the year after the time.
  raw`${WEEKDAY} ${MONTH_NAME} (?<day>\d\d?) ${TIME}(?: (?:cest|cet|mesz|mez|[ecmp][sd]t))? (?<year>20\d\d)`,
  ...DATES.map((date) => `${date}${GAP}${TIME}`),
  ...DATES.map((date) => `${TIME}${GAP}${date}`),
  // Other values can stand between a labelled date and a labelled time.
  ...DATES.map((date) => raw`${DATE_LABEL}${date}(?!\d)[\s\S]{1,200}?${TIME_LABEL}${TIME}`),
  ...DATES.map((date) => `${date}[ ,_-]{1,3}${FILE_NAME_TIME}`),
  // "3/5" can be anything, so it counts only directly before a time, or after a label.
  `${YEARLESS_DATE}[ ,_-]{1,3}(?:um |at )?${TIME}`,
  `${DATE_LABEL}${YEARLESS_DATE}${GAP}${TIME}`,
  raw`(?<year>20\d\d)[-_]?(?<month>\d\d)[-_]?(?<day>\d\d)[-_ t]?${COMPACT_TIME}`,
  raw`(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)[-_ t]${TIME}`,
  raw`(?<first>\d\d)(?<second>\d\d)(?<year>20\d\d)[-_ ]?${COMPACT_TIME}`,
  raw`(?<first>\d\d)(?<second>\d\d)(?<third>\d\d)(?<isUnmarked>[-_ ]?)${FULL_COMPACT_TIME}`,
];

/** `isUnmarked` is set for twelve digits, which a serial number can also be. */
export const DATE_TIME_PATTERNS = SOURCES.map((source) => new RegExp(raw`(?<!\d)${source}(?!\d)`, 'gu'));
