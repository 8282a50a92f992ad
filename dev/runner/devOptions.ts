import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { StartupError } from './startupError';

const DEFAULT_PORTS = {
  api: 3000,
  simulator: 3001,
  smtp: 2525,
  smtpImplicitTls: 2465,
  metro: 8081,
  preview: 8082,
};
const MAX_PORT_OFFSET = 50_000;

const ARGUMENT_OPTIONS = {
  reset: { type: 'boolean', default: false },
  lan: { type: 'boolean', default: false },
  'port-offset': { type: 'string', default: '0' },
  manifest: { type: 'string' },
  'model-directory': { type: 'string' },
} as const;

export type DevPorts = typeof DEFAULT_PORTS;

export type DevOptions = {
  shouldReset: boolean;
  isOnLan: boolean;
  /** The address that servers bind to. */
  listenHost: string;
  /** The address under which the app reaches them. */
  publicHost: string;
  ports: DevPorts;
  models?: { manifestPath: string; modelDirectory: string };
};

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanAddress) {
    throw new StartupError(
      '--lan needs an IPv4 address; connect this machine to the same network as the phone.',
    );
  }
  return lanAddress.address;
}

function getPorts(offsetText: string): DevPorts {
  const offset = Number(offsetText);
  if (!Number.isInteger(offset) || offset < 0 || offset > MAX_PORT_OFFSET) {
    throw new StartupError(
      `--port-offset must be an integer from 0 to ${MAX_PORT_OFFSET}, received "${offsetText}".`,
    );
  }
  return Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + offset]),
  ) as DevPorts;
}

function parseArguments(args: string[]): ReturnType<typeof parseArgs<{ options: typeof ARGUMENT_OPTIONS }>> {
  try {
    return parseArgs({ args, options: ARGUMENT_OPTIONS });
  } catch (error) {
    const optionNames = Object.keys(ARGUMENT_OPTIONS).map((name) => `--${name}`);
    throw new StartupError(`${(error as Error).message}. The options are ${optionNames.join(', ')}.`);
  }
}

export function parseDevOptions(args: string[]): DevOptions {
  const { values } = parseArguments(args);
  const { manifest: manifestPath, 'model-directory': modelDirectory } = values;
  if (Boolean(manifestPath) !== Boolean(modelDirectory)) {
    throw new StartupError('--manifest and --model-directory must be given together.');
  }
  return {
    shouldReset: values.reset,
    isOnLan: values.lan,
    listenHost: values.lan ? '0.0.0.0' : '127.0.0.1',
    publicHost: values.lan ? findLanAddress() : '127.0.0.1',
    ports: getPorts(values['port-offset']),
    models: manifestPath && modelDirectory ? { manifestPath, modelDirectory } : undefined,
  };
}
