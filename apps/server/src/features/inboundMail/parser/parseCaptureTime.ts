import { DateTime, Duration } from 'luxon';
import { DATE_TIME_PATTERNS, MONTH_NAME_PREFIXES } from './datePatterns';
import { normalizeText } from './normalizeText';

/** `timezone` is the location's; cameras state their local time. */
export type TimeContext = { receivedAt: Date; timezone: string };

type Groups = Partial<Record<string, string>>;
type CalendarDate = { year: number; month: number; day: number };

const MAX_MATCH_COUNT = 20;
const MAX_UNMARKED_DISTANCE_MS = Duration.fromObject({ days: 90 }).toMillis();

/** Lines whose time is not that of the picture. */
const IGNORED_LINE_PATTERNS = [
  // A mail program quotes the sending time of a forwarded message below or above its sender.
  /(?<=^(?:from|von): .{0,200}@.{1,200}\n(?:(?:subject|betreff|to|an): .{1,200}\n)?)(?:date|datum): .*/gm,
  /^(?:date|datum): .*(?=\n(?:from|von): .{0,200}@)/gm,
  /^(?:sent|gesendet): .*/gm,
  /^(?:on|am) .{1,200}(?:(?:\n.{0,100})?wrote:|schrieb).*/gm,
  /^.{0,40}(?:expir|valid until|renew|next (?!to )|ablauf|gültig bis|nächste).*/gm,
  // A camera's schedule.
  /^(?:start|stopp?|end) ?(?:time|zeit).*/gm,
  /^(?:uploaded|hochgeladen|last (?:report|sync|contact)|letzter (?:bericht|kontakt)).*/gm,
];

function toFullYear(year: string): number {
  return year.length === 2 ? 2000 + Number(year) : Number(year);
}

function listCalendarDates(groups: Groups, receivedYear: number): CalendarDate[] {
  const { first, second, third, monthName } = groups;
  const statedYear = groups.year ?? third;
  const years = statedYear ? [toFullYear(statedYear)] : [receivedYear - 1, receivedYear, receivedYear + 1];
  if (!first) {
    const month = monthName
      ? MONTH_NAME_PREFIXES.findIndex((prefix) => new RegExp(prefix).test(monthName)) + 1
      : Number(groups.month);
    return years.map((year) => ({ year, month, day: Number(groups.day) }));
  }
  const yearFirstDates = third
    ? [{ year: toFullYear(first), month: Number(second), day: Number(third) }]
    : [];
  return years
    .flatMap((year) => [
      { year, month: Number(second), day: Number(first) },
      { year, month: Number(first), day: Number(second) },
    ])
    .concat(yearFirstDates);
}

function listHours(groups: Groups): number[] {
  const hour = Number(groups.hour);
  const meridiem = groups.meridiem ?? groups.leadingMeridiem;
  if (!meridiem || hour > 12) {
    return [hour];
  }
  if (meridiem === 'p') {
    return [(hour % 12) + 12];
  }
  // Beside a date with dots, "am" can be the German word, as in "12:31 am Hochsitz".
  return groups.mark === '.' ? [hour % 12, hour] : [hour % 12];
}

/** Converts "z", "gmt+1" or "+0100" to a zone name that luxon knows. */
function toFixedZone(zone: string): string {
  return `UTC${zone.replace(/^(?:utc|gmt|z)/, '').replace(/(\d\d)(\d\d)$/, '$1:$2')}`;
}

/** Returns the valid time closest to `receivedAt`. That also settles the hour that repeats in autumn. */
export function pickClosestTime(readings: DateTime[], receivedAt: Date): Date | null {
  const getDistance = (time: Date): number => Math.abs(time.getTime() - receivedAt.getTime());
  const times = readings
    .filter((reading) => reading.isValid && reading.year >= 1970 && reading.year < 2200)
    .flatMap((reading) => reading.getPossibleOffsets())
    .map((reading) => reading.toJSDate());
  return times.sort((left, right) => getDistance(left) - getDistance(right))[0] ?? null;
}

function readMatch(groups: Groups, { receivedAt, timezone }: TimeContext): Date | null {
  const time = { minute: Number(groups.minute), second: Number(groups.seconds ?? 0) };
  const zone = groups.zone ? toFixedZone(groups.zone) : timezone;
  const readings = listCalendarDates(groups, receivedAt.getUTCFullYear())
    .flatMap((date) =>
      listHours(groups).map((hour) => DateTime.fromObject({ ...date, ...time, hour }, { zone })),
    )
    .filter(
      (reading) =>
        groups.isUnmarked === undefined ||
        Math.abs(reading.toMillis() - receivedAt.getTime()) < MAX_UNMARKED_DISTANCE_MS,
    );
  return pickClosestTime(readings, receivedAt);
}

function findFirstTime(text: string, context: TimeContext): Date | null {
  const searchedText = IGNORED_LINE_PATTERNS.reduce(
    (rest, pattern) => rest.replace(pattern, ''),
    normalizeText(text),
  );
  // Patterns run from the most to the least explicit, so that digits in a serial number or URL come last.
  // `matchAll` copies its pattern, which V8 compiles anew after garbage collections; `search` does not.
  const patterns = DATE_TIME_PATTERNS.filter((pattern) => searchedText.search(pattern) >= 0);
  const matches = patterns.flatMap((pattern) => [...searchedText.matchAll(pattern)]);
  for (const match of matches.slice(0, MAX_MATCH_COUNT)) {
    const time = readMatch(match.groups ?? {}, context);
    if (time) {
      return time;
    }
  }
  return null;
}

/** Returns the date and time from the first of `texts` that states both. */
export function parseCaptureTime(texts: string[], context: TimeContext): Date | null {
  return texts.reduce<Date | null>((time, text) => time ?? findFirstTime(text, context), null);
}
