import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

// Each message continues the variable's name: "HTTP_PORT must be ...".

const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;

export const textSchema = z.string();

export const secretSchema = z
  .string()
  .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`);

export function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

export const portSchema = createIntegerSchema(1, MAX_PORT);

export function createUrlSchema(...protocols: string[]): z.ZodURL {
  const error = `must be a URL that starts with ${protocols.map((protocol) => `${protocol}://`).join(' or ')}`;
  return z.url({ protocol: new RegExp(`^(${protocols.join('|')})$`), error, abort: true });
}

export const httpUrlSchema = createUrlSchema('https', 'http');

export const originSchema = httpUrlSchema
  .refine((url) => new URL(url).pathname === '/', 'must be an origin without a path')
  .transform((url) => new URL(url).origin);

export const hostnameSchema = z.hostname('must be a host name').toLowerCase();

export const addressRangeSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or CIDR ranges',
);

export function createChoiceSchema<const Choice extends string>(
  choices: readonly Choice[],
): z.ZodType<Choice> {
  return z
    .string()
    .toLowerCase()
    .pipe(z.enum(choices, `must be one of ${choices.join(', ')}`));
}

/** Entries are separated by commas or spaces. */
export function createListSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .string()
    .transform((text): unknown[] => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(entrySchema).min(1, 'must have at least one entry'));
}

/** Takes a path, and yields what `parseContent` returns for the file's content. */
export function createFileSchema<Value>(
  description: string,
  parseContent: (content: string) => Value,
): z.ZodType<Value> {
  return z.string().transform((filePath, context) => {
    try {
      return parseContent(readFileSync(filePath, 'utf8'));
    } catch {
      context.addIssue(`must be the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

export const privateKeyFileSchema = createFileSchema('PEM private key', (content) => {
  createPrivateKey(content);
  return content;
});
