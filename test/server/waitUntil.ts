import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>, timeoutMs = 15_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`condition was not met within ${timeoutMs} ms: ${getValue.toString()}`);
}
