import type { z } from 'zod';

export type Environment = Record<string, string | undefined>;

export class ConfigError extends Error {}

export type EnvironmentReader = {
  /** An empty variable counts as unset. */
  has(name: string): boolean;
  read<Value>(name: string, schema: z.ZodType<Value>): Value;
  /** Like `read`, but an error message omits the value. */
  readSecret<Value>(name: string, schema: z.ZodType<Value>): Value;
};

/** Returns what `createConfig` builds, or throws one error that lists every invalid variable. */
export function readEnvironment<Config>(
  environment: Environment,
  createConfig: (reader: EnvironmentReader) => Config,
): Config {
  const problems = new Set<string>();
  const getText = (name: string): string | undefined => environment[name]?.trim() || undefined;

  function parseVariable<Value>(name: string, schema: z.ZodType<Value>, isSecret: boolean): Value {
    const text = getText(name);
    const { data, error } = schema.safeParse(text);
    if (error) {
      const received = isSecret ? '' : `, received "${text}"`;
      problems.add(
        text === undefined ? `${name} is required` : `${name} ${error.issues[0]?.message}${received}`,
      );
    }
    // After a problem this is undefined, and the config is discarded.
    return data as Value;
  }

  const config = createConfig({
    has: (name) => getText(name) !== undefined,
    read: (name, schema) => parseVariable(name, schema, false),
    readSecret: (name, schema) => parseVariable(name, schema, true),
  });
  if (problems.size > 0) {
    throw new ConfigError(['invalid configuration:', ...problems].join('\n  '));
  }
  return config;
}
