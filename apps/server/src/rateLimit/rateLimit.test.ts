import { repeatConcurrently } from '@trail-camera/test/server/accountFactories';
import { runSweeps } from '@trail-camera/test/server/jobs';
import { findStoredData } from '@trail-camera/test/server/storedData';
import { createTestServer } from '@trail-camera/test/server/testServer';
import { countAttempt, getClientAddressKey, isRateLimited } from './rateLimit';

const LIMIT = { name: 'test', maxCount: 3, windowSeconds: 60 };

test('allows exactly maxCount of many simultaneous attempts', async () => {
  const server = await createTestServer();

  const results = await repeatConcurrently(10, () => countAttempt(server, LIMIT, 'key'));

  expect(results.filter(Boolean)).toHaveLength(LIMIT.maxCount);
});

test('counts each key separately', async () => {
  const server = await createTestServer();

  await repeatConcurrently(LIMIT.maxCount, () => countAttempt(server, LIMIT, 'key'));

  expect(await isRateLimited(server, LIMIT, 'key')).toBe(true);
  expect(await isRateLimited(server, LIMIT, 'other key')).toBe(false);
});

test('does not store the key itself', async () => {
  const server = await createTestServer();

  await countAttempt(server, LIMIT, 'anna@example.com');

  expect(await findStoredData(server, ['anna@example.com'])).toEqual([]);
});

test('the sweep deletes expired counters', async () => {
  const server = await createTestServer();
  await countAttempt(server, LIMIT, 'key');
  server.clock.advanceTime({ seconds: LIMIT.windowSeconds + 1 });

  await runSweeps(server);

  expect(await findStoredData(server, ['rate_limits'])).toEqual([]);
});

test.each([
  ['192.0.2.1', '::ffff:192.0.2.1', true],
  ['192.0.2.1', '192.0.2.2', false],
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
])('%s and %s share a key: %s', (firstAddress, secondAddress, isShared) => {
  expect(getClientAddressKey(firstAddress) === getClientAddressKey(secondAddress)).toBe(isShared);
});
