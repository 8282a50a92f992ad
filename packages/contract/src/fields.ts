import { z } from 'zod';

/** Lower-cased, because ids also become file keys, which unlike PostgreSQL's UUIDs are case-sensitive. */
export const idSchema = z.uuid().toLowerCase();

export const timestampSchema = z.iso.datetime({ offset: true });

/** Returns a schema for trimmed user text. PostgreSQL cannot store U+0000, so it is refused. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'must not contain U+0000');
}

export const nameSchema = createTextSchema(1, 60);

function isTimezone(timezone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: timezone });
    return true;
  } catch {
    return false;
  }
}

export const timezoneSchema = z
  .string()
  .refine(isTimezone, 'must be an IANA time zone such as Europe/Berlin');
